import type { Theme } from '../tokens';
import { createTypeTones } from '../typeTones';
import { lightTheme } from './light';

const SECTION_COLOR = '#FFFBFB';

export const blossomTheme: Theme = {
  ...lightTheme,
  colors: {
    ...lightTheme.colors,
    page: '#FCE9EE',
    section: SECTION_COLOR,
    inset: '#FDF0F3',
    border: '#F3D9E0',
    track: '#F3D9E0',
    outline: '#AD8491',
    text: '#33141F',
    textSecondary: '#75525F',
    accentFill: '#C2187F',
    disabledFill: '#F3E2E7',
    disabledText: '#9C7582',
    toast: '#451B2A',
  },
  tones: {
    ...lightTheme.tones,
    accent: { strong: '#B01574', tint: '#FDE6F2' },
    neutral: { strong: '#75525F', tint: '#F8EBEF' },
  },
  accentGradient: ['#861055', '#B01574'],
  types: createTypeTones('light', SECTION_COLOR),
  radius: { badge: 10, control: 18, card: 22, hero: 28, round: 999 },
};
