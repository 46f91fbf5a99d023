export { commonLocales as common } from './locales';
export { collectionLocales as collection } from '../features/collection/locales';
export { eventsLocales as events } from '../features/events/locales';
export { raidsLocales as raids } from '../features/raids/locales';
export { settingsLocales as settings } from '../features/settings/locales';
export { assistantLocales as assistant } from '../features/assistant/locales';
export { accountLocales as account } from '../features/account/locales';
export { subscriptionLocales as subscription } from '../features/subscription/locales';
