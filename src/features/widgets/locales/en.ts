export const en = {
  title: 'Widgets',
  summary: 'Your next events at a glance',
  plusBadge: 'Plus',
  plusOnly: 'Widgets come with Dexday Plus',
  benefit:
    'See what’s next right on your home screen. They move on by themselves as events start and end.',
  unlock: 'Unlock with Dexday Plus',
  instructions: 'Touch and hold your home screen, open the widget list and choose Dexday.',
  add: 'Add to home screen',
  small: {
    title: 'Next event',
    size: 'Small',
  },
  medium: {
    title: 'Upcoming events',
    size: 'Medium',
  },
  empty: {
    title: 'Nothing ahead',
    message: 'Open Dexday to check for new events.',
  },
  locked: {
    title: 'Dexday Plus',
    message: 'Tap to unlock widgets, or to refresh your subscription.',
  },
};
