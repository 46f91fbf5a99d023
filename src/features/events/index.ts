export { EventTile } from './components/EventTile';
export { loadCachedEvents, useEvents } from './hooks/useEvents';
export { useEventTexts } from './hooks/useEventTexts';
export { createEventTexts } from './utils/eventTexts';
export { EVENT_TYPE_STYLES } from './utils/eventTypeStyles';
