import { useStore } from 'zustand';
import type { Language } from '../../domain/src';
import { memoizeByServices, useServices } from '../services';
import { createPersistedStore } from '../storage/createPersistedStore';
import type { ThemeName } from '../theme';

export interface Settings {
  language: Language | 'system';
  theme: ThemeName | 'system';
}

export const getSettingsStore = memoizeByServices(services =>
  createPersistedStore<Settings>(services, 'settings', { language: 'system', theme: 'system' }),
);

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const store = getSettingsStore(useServices());
  return [useStore(store, settings => settings[name]), value => store.setState({ [name]: value })];
}
