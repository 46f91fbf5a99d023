<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dexday</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: PretendardJP-Regular;
        src: url(/files/src/assets/fonts/PretendardJP-Regular.otf);
      }
      @font-face {
        font-family: PretendardJP-SemiBold;
        src: url(/files/src/assets/fonts/PretendardJP-SemiBold.otf);
      }
      @font-face {
        font-family: PretendardJP-Bold;
        src: url(/files/src/assets/fonts/PretendardJP-Bold.otf);
      }
      @font-face {
        font-family: DotGothic16-Regular;
        src: url(/files/src/assets/fonts/DotGothic16-Regular.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      .preview {
        flex: 1;
        display: flex;
        align-items: flex-start;
        gap: 24px;
        padding: 24px;
        overflow: auto;
        background: #d9dde3;
        font: 14px PretendardJP-Regular;
      }
      .preview aside {
        flex: none;
        width: 250px;
        padding: 0 16px 16px;
        border-radius: 16px;
        background: white;
      }
      .preview h1,
      .preview h2 {
        font: 16px PretendardJP-Bold;
        margin: 16px 0 8px;
      }
      .preview label {
        display: flex;
        justify-content: space-between;
        align-items: center;
        min-height: 30px;
      }
      .preview select {
        width: 140px;
      }
      .preview details {
        margin-top: 12px;
        overflow: auto;
      }
      .preview iframe {
        flex: none;
        border: 0;
        border-radius: 24px;
        background: white;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      window.dexdayApiUrl = '%API_URL%';
    </script>
    <script src="%BUNDLE_URL%"></script>
  </body>
</html>
