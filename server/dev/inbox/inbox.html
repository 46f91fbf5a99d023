<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dexday inbox</title>
    <style>
      body {
        max-width: 560px;
        margin: 32px auto;
        padding: 0 16px;
        font:
          15px/1.5 system-ui,
          sans-serif;
        color: #1a1a1a;
        background: #f1f3f5;
      }
      article {
        margin: 12px 0;
        padding: 16px;
        border: 1px solid #e5e7eb;
        border-radius: 16px;
        background: #fff;
      }
      h2 {
        margin: 0;
        font-size: 15px;
      }
      strong {
        font-size: 32px;
        letter-spacing: 4px;
        color: #1344ff;
        user-select: all;
      }
      p {
        margin: 0;
        color: #5b6472;
      }
      article p {
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <h1>Dexday inbox</h1>
    <p>Mail from the development server appears here, newest first. Any address works.</p>
    <main></main>
    <script type="module">
      function createElement(tagName, ...children) {
        const element = document.createElement(tagName);
        element.append(...children);
        return element;
      }

      function renderMessage({ to, text }) {
        return createElement(
          'article',
          createElement('h2', to),
          createElement('strong', text.match(/\d{6}/)?.[0] ?? ''),
          createElement('p', text),
        );
      }

      async function updateMessages() {
        const messages = await (await fetch('/messages')).json();
        const list = document.querySelector('main');
        // Rendering an unchanged list would clear the selected code.
        if (messages.length !== list.childElementCount) {
          list.replaceChildren(...messages.map(renderMessage));
        }
      }

      setInterval(updateMessages, 1000);
      await updateMessages();
    </script>
  </body>
</html>
