import { blossomTheme } from './blossom';
import { darkTheme } from './dark';
import { lightTheme } from './light';
import { midnightTheme } from './midnight';
import { retroTheme } from './retro';

export const THEMES = {
  light: lightTheme,
  dark: darkTheme,
  retro: retroTheme,
  midnight: midnightTheme,
  blossom: blossomTheme,
};
export type ThemeName = keyof typeof THEMES;

export const PREMIUM_THEME_NAMES: readonly ThemeName[] = ['retro', 'midnight', 'blossom'];
