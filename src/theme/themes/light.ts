import type { Theme } from '../tokens';
import { createTypeTones } from '../typeTones';

const SECTION_COLOR = '#FFFFFF';

export const lightTheme: Theme = {
  statusBarStyle: 'dark-content',
  artworkStyle: 'color',
  colors: {
    page: '#F1F3F5',
    section: SECTION_COLOR,
    inset: '#F6F7F9',
    border: '#E5E7EB',
    track: '#E5E7EB',
    outline: '#8B94A3',
    text: '#1A1A1A',
    textSecondary: '#5B6472',
    accentFill: '#1344FF',
    onAccentFill: '#FFFFFF',
    disabledFill: '#E5E7EB',
    disabledText: '#7C8594',
    onHero: '#FFFFFF',
    heroPill: '#00000052',
    heroLiveDot: '#6EF09B',
    toast: '#1F2430',
    onToast: '#FFFFFF',
    backdrop: '#000000',
  },
  tones: {
    accent: { strong: '#1344FF', tint: '#EEF2FF' },
    success: { strong: '#15803D', tint: '#E7F8EC' },
    warning: { strong: '#B45309', tint: '#FFF5DD' },
    danger: { strong: '#C81E1E', tint: '#FEECEC' },
    shadow: { strong: '#6D28D9', tint: '#F3EEFF' },
    neutral: { strong: '#5B6472', tint: '#F1F3F5' },
  },
  accentGradient: ['#0F2BAF', '#2F5BFF'],
  types: createTypeTones('light', SECTION_COLOR),
  fonts: {
    regular: 'PretendardJP-Regular',
    semibold: 'PretendardJP-SemiBold',
    bold: 'PretendardJP-Bold',
  },
  radius: { badge: 6, control: 12, card: 16, hero: 20, round: 999 },
  borderWidth: 1,
  buttonBorderWidth: 0,
  floatingShadow: '0 6px 20px #10182838',
};
