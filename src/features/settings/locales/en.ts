export const en = {
  preferences: 'Preferences',
  language: {
    title: 'Language',
    system: 'Same as phone',
  },
  theme: {
    title: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  disclaimer: {
    title: 'Disclaimer',
    text: 'Dexday is an unofficial fan app. It is not affiliated with or endorsed by the makers or owners of Pokémon GO. Event details may change at the game operator’s discretion.',
  },
};
