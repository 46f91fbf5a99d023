import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '../store/settings';
import { ThemeContext } from './ThemeContext';
import { THEMES } from './themes';

export function ThemeProvider({ children }: PropsWithChildren) {
  const [setting] = useSetting('theme');
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[setting === 'system' ? systemThemeName : setting]}>
      {children}
    </ThemeContext>
  );
}
