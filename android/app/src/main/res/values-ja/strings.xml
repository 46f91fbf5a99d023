<resources>
    <string name="widget_next_event_name">次のイベント</string>
    <string name="widget_next_event_description">開催中または次のイベントを表示します。</string>
    <string name="widget_upcoming_events_name">今後のイベント</string>
    <string name="widget_upcoming_events_description">次の3つのイベントをひと目で確認できます。</string>
    <string name="widget_open_app">Dexdayを開いてイベントを読み込みましょう。</string>
</resources>
