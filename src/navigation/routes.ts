import { assistantRoutes } from '../features/assistant/routes';
import { accountRoutes } from '../features/account/routes';
import { collectionRoutes } from '../features/collection/routes';
import { csvRoutes } from '../features/csv/routes';
import { eventsRoutes } from '../features/events/routes';
import { guidesRoutes } from '../features/guides/routes';
import { importRoutes } from '../features/import/routes';
import { raidsRoutes } from '../features/raids/routes';
import { remindersRoutes } from '../features/reminders/routes';
import { roomsRoutes } from '../features/rooms/routes';
import { settingsRoutes } from '../features/settings/routes';
import { subscriptionRoutes } from '../features/subscription/routes';
import { widgetsRoutes } from '../features/widgets/routes';
import type { Route, ScreenName } from './types';

export const ROUTES: { [Name in ScreenName]: Route<Name> } = {
  ...assistantRoutes,
  ...accountRoutes,
  ...collectionRoutes,
  ...csvRoutes,
  ...eventsRoutes,
  ...guidesRoutes,
  ...importRoutes,
  ...raidsRoutes,
  ...remindersRoutes,
  ...roomsRoutes,
  ...settingsRoutes,
  ...subscriptionRoutes,
  ...widgetsRoutes,
};

export const SCREEN_NAMES = Object.keys(ROUTES) as ScreenName[];
