import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import type { KeyValueStorage } from '../../services/storage';
import {
  WIDGET_SIZES,
  type WidgetEntry,
  type Widgets,
  type WidgetSize,
} from '../../services/widgets';
import { renderAndroidWidget } from './androidWidgetViews';

const STORAGE_KEY = 'widgetTimeline:v1';
/** The provider classes in android/app/src/main/java/app/dexday/Widgets.kt. */
const WIDGET_NAMES: Record<WidgetSize, string> = {
  small: 'NextEventWidget',
  medium: 'UpcomingEventsWidget',
};

function getCurrentEntry(entries: WidgetEntry[]): WidgetEntry {
  return entries.filter(({ startMs }) => startMs <= Date.now()).at(-1) ?? entries[0]!;
}

/** Call once from the entry point: Android runs the handler with no screen, every 30 minutes. */
export function createAndroidWidgets(storage: KeyValueStorage): Widgets {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const json = await storage.getItem(STORAGE_KEY);
    // Before the first launch, the widget keeps its initial layout, which asks to open the app.
    if (json) {
      renderWidget(
        renderAndroidWidget(getCurrentEntry(JSON.parse(json)), {
          size: widgetInfo.widgetName === WIDGET_NAMES.small ? 'small' : 'medium',
          height: widgetInfo.height,
        }),
      );
    }
  });

  return {
    async setTimeline(entries) {
      await storage.setItem(STORAGE_KEY, JSON.stringify(entries));
      for (const size of WIDGET_SIZES) {
        await requestWidgetUpdate({
          widgetName: WIDGET_NAMES[size],
          renderWidget: ({ height }) =>
            renderAndroidWidget(getCurrentEntry(entries), { size, height }),
        });
      }
    },
    canRequestPin: true,
    requestPin: size => requestPinWidget({ widgetName: WIDGET_NAMES[size] }),
  };
}
