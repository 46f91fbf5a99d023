export const en = {
  title: 'Notifications',
  summary_one: '{{count}} event with a reminder',
  summary_other: '{{count}} events with a reminder',
  all: {
    title: 'All events',
    detail: 'A reminder for every start',
  },
  byType: 'By type',
  otherType: 'Other events',
  lead: {
    title: 'When to remind me',
    dayBefore: 'The day before',
    atStart: 'At the start',
    before: '{{duration}} before',
  },
  next: 'Your reminders',
  showAll: 'Show all {{count}}',
  none: {
    title: 'No reminders yet',
    detail: 'Pick a type above, or tap the bell on any event.',
  },
  note: 'Reminders work offline. They catch up with new events, changed times and a new time zone whenever you open Dexday.',
  denied: 'Dexday needs your permission to send reminders.',
  blocked: {
    title: 'Notifications are turned off',
    detail: 'Your reminders can’t reach you. Tap to allow them in Settings.',
  },
  timing: {
    title: 'Reminders may arrive late',
    detail: 'Tap to allow “Alarms & reminders”, so they come on time.',
    action: 'Fix',
  },
  bell: {
    add: 'Remind me',
    remove: 'Turn off reminder',
    added: 'Reminder set for {{time}}',
    awaitingDates: 'Your reminder will be set once the dates are announced',
    removed: 'Reminder turned off',
  },
  startsNow: 'Starting now',
  startsIn: 'Starts in {{duration}}',
  channels: {
    reminders: 'Event reminders',
    raids: 'Raid matches',
    queue: 'Raid queue status',
  },
};
