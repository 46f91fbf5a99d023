<resources>
    <string name="widget_next_event_name">Próximo evento</string>
    <string name="widget_next_event_description">Mira qué hay ahora o qué viene después.</string>
    <string name="widget_upcoming_events_name">Próximos eventos</string>
    <string name="widget_upcoming_events_description">Tus tres próximos eventos de un vistazo.</string>
    <string name="widget_open_app">Abre Dexday para cargar tus eventos.</string>
</resources>
