import type { Theme } from '../tokens';
import { createTypeTones } from '../typeTones';
import { darkTheme } from './dark';

const SECTION_COLOR = '#110C22';

export const midnightTheme: Theme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    page: '#000000',
    section: SECTION_COLOR,
    inset: '#1D1636',
    border: '#2C2350',
    track: '#2C2350',
    outline: '#6F63A0',
    text: '#F4F0FF',
    textSecondary: '#B0A6D4',
    accentFill: '#7443F0',
    disabledFill: '#241C43',
    disabledText: '#8276B0',
    toast: '#372B66',
  },
  tones: {
    ...darkTheme.tones,
    accent: { strong: '#C4ABFF', tint: '#2A1C57' },
    neutral: { strong: '#BDB4DD', tint: '#241C43' },
  },
  accentGradient: ['#2A1470', '#7443F0'],
  types: createTypeTones('dark', SECTION_COLOR),
};
