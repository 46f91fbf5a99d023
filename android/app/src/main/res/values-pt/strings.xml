<resources>
    <string name="widget_next_event_name">Próximo evento</string>
    <string name="widget_next_event_description">Veja o que está rolando ou o que vem a seguir.</string>
    <string name="widget_upcoming_events_name">Próximos eventos</string>
    <string name="widget_upcoming_events_description">Seus três próximos eventos à vista.</string>
    <string name="widget_open_app">Abra o Dexday para carregar seus eventos.</string>
</resources>
