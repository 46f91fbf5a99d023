import type { Routes } from '../../navigation/types';
import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventsScreen } from './screens/EventsScreen';
import { WeekendPlannerScreen } from './screens/WeekendPlannerScreen';
import { WeeklyBriefScreen } from './screens/WeeklyBriefScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Events: undefined;
    EventDetail: { eventId: string };
    WeeklyBrief: undefined;
    WeekendPlanner: undefined;
  }
}

export const eventsRoutes = {
  Events: { component: EventsScreen, link: { tab: 'events', path: 'events' }, hasTabBar: true },
  EventDetail: { component: EventDetailScreen, link: { tab: 'events', path: 'events/:eventId' } },
  WeeklyBrief: {
    component: WeeklyBriefScreen,
    link: { tab: 'events', path: 'brief' },
    hasTabBar: true,
  },
  WeekendPlanner: {
    component: WeekendPlannerScreen,
    link: { tab: 'events', path: 'weekend' },
    hasTabBar: true,
  },
} satisfies Routes;
