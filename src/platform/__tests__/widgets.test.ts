import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createMemoryStorage } from '../../../dev/fakes/storage';

const EVENT = {
  url: 'dexday://events/raid-hour',
  name: 'Raid Hour',
  typeLabel: 'Raid',
  weekday: 'Wed',
  dayOfMonth: '20',
  date: 'Wed, Jan 20',
  time: '18:00 – 19:00',
  liveLabel: null,
  gradient: ['#111111', '#222222'],
};
const NOTICE = { url: 'dexday://widgets', title: 'Locked', message: 'Tap' };
const TIMELINE = [
  {
    startMs: 1000,
    events: ['a', 'b', 'c'].map(id => ({ ...EVENT, url: `dexday://events/${id}` })),
    notice: null,
  },
  { startMs: 2000, events: [], notice: NOTICE },
];

// Only the native modules are replaced, so the library builds and validates the real view tree.
Platform.OS = 'android';
NativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn(async () => []) };
NativeModules.WidgetTimelineStore = { saveTimeline: jest.fn() };
const { createAndroidWidgets } = require('../widgets/androidWidgets');
const { iosWidgets } = require('../widgets/iosWidgets');
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

beforeEach(() => {
  jest.useFakeTimers({ now: 1500 });
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

function listLinks({ props, children = [] }) {
  const links = props.clickAction === 'OPEN_URI' ? [props.clickActionData.uri] : [];
  return [...links, ...children.flatMap(listLinks)];
}

const listDrawnLinks = () =>
  listLinks(NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0].light);

/** Stores `timeline`, then runs the task that Android starts in a new process. */
async function runPeriodicUpdate(timeline, widgetName, height = 180) {
  const storage = createMemoryStorage();
  if (timeline) {
    await createAndroidWidgets(storage).setTimeline(timeline);
  }
  createAndroidWidgets(storage);
  const runTask = registerTask.mock.lastCall[1]();
  await runTask({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, height });
}

test('the small Android widget opens the first event', async () => {
  await runPeriodicUpdate(TIMELINE, 'NextEventWidget');

  expect(listDrawnLinks()).toEqual(['dexday://events/a']);
});

test.each([
  [180, 3],
  [120, 2],
])('the medium Android widget of %i dp has %i rows', async (height, rowCount) => {
  await runPeriodicUpdate(TIMELINE, 'UpcomingEventsWidget', height);

  expect(listDrawnLinks()).toHaveLength(rowCount);
});

test('an Android widget advances to the next entry without the app', async () => {
  jest.setSystemTime(2000);

  await runPeriodicUpdate(TIMELINE, 'UpcomingEventsWidget');

  expect(listDrawnLinks()).toEqual([NOTICE.url]);
});

test('an Android widget keeps its initial layout before the first timeline', async () => {
  await runPeriodicUpdate(null, 'NextEventWidget');

  expect(NativeModules.AndroidWidget.drawWidgetById).not.toHaveBeenCalled();
});

test('a new timeline redraws an Android widget at once', async () => {
  NativeModules.AndroidWidget.getWidgetInfo.mockResolvedValueOnce([{ widgetId: 1, height: 180 }]);

  await createAndroidWidgets(createMemoryStorage()).setTimeline(TIMELINE);

  expect(listDrawnLinks()).toEqual(['dexday://events/a']);
});

test('iOS receives the timeline as JSON', async () => {
  await iosWidgets.setTimeline(TIMELINE);

  expect(JSON.parse(NativeModules.WidgetTimelineStore.saveTimeline.mock.lastCall[0])).toEqual(
    TIMELINE,
  );
});
