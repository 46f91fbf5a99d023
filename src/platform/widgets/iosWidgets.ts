import { NativeModules } from 'react-native';
import type { Widgets } from '../../services/widgets';

/** Implemented in ios/Dexday/WidgetTimelineStore.swift. */
interface WidgetTimelineStore {
  saveTimeline(json: string): void;
}

export const iosWidgets: Widgets = {
  async setTimeline(entries) {
    const store: WidgetTimelineStore = NativeModules.WidgetTimelineStore;
    store.saveTimeline(JSON.stringify(entries));
  },
  canRequestPin: false,
  requestPin: async () => false,
};
