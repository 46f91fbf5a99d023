import type { Theme } from '../tokens';
import { createTypeTones } from '../typeTones';
import { lightTheme } from './light';

const SECTION_COLOR = '#171A21';

export const darkTheme: Theme = {
  ...lightTheme,
  statusBarStyle: 'light-content',
  colors: {
    ...lightTheme.colors,
    page: '#0B0D12',
    section: SECTION_COLOR,
    inset: '#20242D',
    border: '#2B303B',
    track: '#2B303B',
    outline: '#6B7485',
    text: '#F3F4F6',
    textSecondary: '#A3ABB8',
    accentFill: '#3560FF',
    disabledFill: '#262B35',
    disabledText: '#7C8594',
    toast: '#353B49',
  },
  tones: {
    accent: { strong: '#93ADFF', tint: '#1D2748' },
    success: { strong: '#5FD68B', tint: '#15301F' },
    warning: { strong: '#F5B94F', tint: '#372A12' },
    danger: { strong: '#FF8F8F', tint: '#3B1C1F' },
    shadow: { strong: '#C2A5FF', tint: '#2B2147' },
    neutral: { strong: '#B4BBC7', tint: '#262B35' },
  },
  types: createTypeTones('dark', SECTION_COLOR),
  floatingShadow: '0 6px 20px #00000099',
};
