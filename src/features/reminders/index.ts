export { ReminderButton } from './components/ReminderButton';
export { RemindersRow } from './components/RemindersRow';
export { useNotificationAccess } from './hooks/useNotificationAccess';
export { useNotificationSetup } from './hooks/useNotificationSetup';
export { useReminderScheduling } from './hooks/useReminderScheduling';
