import { useIsSubscriber } from '../store/session';
import { type Settings, useSetting } from '../store/settings';
import { PREMIUM_THEME_NAMES } from './themes';

export type ThemeChoice = Settings['theme'];

/** A premium choice stays stored through a lapse, so it returns with the subscription. */
export function useThemeChoice() {
  const [storedChoice, setChoice] = useSetting('theme');
  const isSubscriber = useIsSubscriber();
  const isLocked = (choice: ThemeChoice) =>
    !isSubscriber && PREMIUM_THEME_NAMES.some(name => name === choice);
  return { choice: isLocked(storedChoice) ? 'system' : storedChoice, setChoice, isLocked };
}
