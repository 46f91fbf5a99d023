export const en = {
  preferences: 'Preferences',
  collection: 'Your collection',
  about: 'About',
  version: 'Version {{version}}',
  language: {
    title: 'Language',
    system: 'Same as phone',
  },
  theme: {
    title: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    retro: 'Retro',
    midnight: 'Midnight',
    blossom: 'Blossom',
    premium: 'With Dexday Plus',
    locked: 'Needs Dexday Plus',
  },
  disclaimer:
    'Dexday is an unofficial fan app. It is not affiliated with or endorsed by the makers or owners of Pokémon GO. Event details may change at the game operator’s discretion.',
  credits: {
    title: 'Licences and credits',
    data: 'Game data',
    owners:
      'Pokémon names, figures and artwork belong to their owners. These community projects make the data available.',
    roles: {
      catalog: 'Stats and moves',
      names: 'Names in four languages',
      releases: 'What is released',
      formulas: 'Battle formulas',
    },
    software: 'Fonts and open source',
  },
  privacy: {
    title: 'Privacy',
    sections: {
      phone: {
        title: 'On your phone',
        text: 'Your collection, settings and assistant history are stored on your phone. Screenshots are read on the phone, and the place where you caught a creature is never saved. Dexday never asks for your location or your game login.',
      },
      account: {
        title: 'With an account',
        text: 'We store your email address, a copy of your collection, your Mega screenshots and the status of your subscription. Questions to the assistant are answered by our own server, which keeps only a daily count.',
      },
      rooms: {
        title: 'In raid rooms',
        text: 'Members of your room see your trainer name. Your trainer code goes only to your host, or to your guests when you host. It is deleted when you leave, when the room closes, or 30 minutes after the start.',
      },
      diagnostics: {
        title: 'Diagnostics',
        text: 'If the app crashes, a technical report goes to Sentry. Our server logs each request with its network address, to keep the service running and to limit abuse. There are no ads and no tracking.',
      },
      deletion: {
        title: 'Export and deletion',
        text: 'In Settings you can export your collection, and delete your account with everything stored for it.',
      },
    },
  },
  terms: {
    title: 'Terms',
    sections: {
      service: {
        title: 'The service',
        text: 'Dexday is an unofficial planning aid, provided as it is. Schedules come from official announcements and can change. Counters and ranks are calculated estimates.',
      },
      subscription: {
        title: 'Dexday Plus',
        text: 'Your store account is charged when you subscribe and at each renewal. The subscription renews until you cancel it in your store account, at least 24 hours before the period ends. The store handles refunds. Deleting your Dexday account does not cancel it.',
      },
      conduct: {
        title: 'Playing with others',
        text: 'Host only raids that you can invite to, use your own trainer name and code, and don’t pass on other players’ codes. The game’s own rules still apply.',
      },
    },
  },
};
