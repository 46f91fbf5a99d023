import { darkTheme } from './dark';
import { lightTheme } from './light';

export const THEMES = { light: lightTheme, dark: darkTheme };
export type ThemeName = keyof typeof THEMES;
