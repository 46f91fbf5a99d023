import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from './ThemeContext';
import { THEMES } from './themes';
import { useThemeChoice } from './useThemeChoice';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { choice } = useThemeChoice();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[choice === 'system' ? systemThemeName : choice]}>
      {children}
    </ThemeContext>
  );
}
