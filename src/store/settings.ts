import { useStore } from 'zustand';
import { type Language, LANGUAGES } from '../../domain/src';
import { memoizeByServices, useServices } from '../services';
import { createPersistedStore } from '../storage/createPersistedStore';
import { type ThemeName, THEMES } from '../theme';

export interface Settings {
  language: Language | 'system';
  theme: ThemeName | 'system';
}

export const getSettingsStore = memoizeByServices(services =>
  createPersistedStore<Settings>(
    services,
    'settings',
    { language: 'system', theme: 'system' },
    {
      language: ['system', ...LANGUAGES],
      theme: ['system', ...(Object.keys(THEMES) as ThemeName[])],
    },
  ),
);

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const store = getSettingsStore(useServices());
  return [useStore(store, settings => settings[name]), value => store.setState({ [name]: value })];
}
