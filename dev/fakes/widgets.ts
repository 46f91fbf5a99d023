import type { WidgetEntry, Widgets, WidgetSize } from '../../src/services/widgets';
import type { Device } from './device';

export interface WidgetsState {
  widgetTimeline: WidgetEntry[];
  pinnedWidgets: WidgetSize[];
  /** True simulates Android, and false iOS. Read at launch. */
  canRequestPin: boolean;
}

export const INITIAL_WIDGETS_STATE: WidgetsState = {
  widgetTimeline: [],
  pinnedWidgets: [],
  canRequestPin: true,
};

export function createFakeWidgets({ getState, setState }: Device): Widgets {
  return {
    setTimeline: async widgetTimeline => setState({ widgetTimeline }),
    canRequestPin: getState().canRequestPin,
    async requestPin(size) {
      setState({ pinnedWidgets: [...getState().pinnedWidgets, size] });
      return true;
    },
  };
}
