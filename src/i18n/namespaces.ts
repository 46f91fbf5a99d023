export { commonLocales as common } from './locales';
export { collectionLocales as collection } from '../features/collection/locales';
export { eventsLocales as events } from '../features/events/locales';
export { settingsLocales as settings } from '../features/settings/locales';
export { assistantLocales as assistant } from '../features/assistant/locales';
