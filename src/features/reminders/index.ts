export { ReminderButton } from './components/ReminderButton';
export { RemindersRow } from './components/RemindersRow';
export { useNotificationSetup } from './hooks/useNotificationSetup';
export { useReminderScheduling } from './hooks/useReminderScheduling';
