<resources>
    <string name="app_name" translatable="false">Dexday</string>
    <string name="widget_next_event_name">Next event</string>
    <string name="widget_next_event_description">See what’s on now or coming next.</string>
    <string name="widget_upcoming_events_name">Upcoming events</string>
    <string name="widget_upcoming_events_description">See your next three events at a glance.</string>
    <string name="widget_open_app">Open Dexday to load your events.</string>
</resources>
