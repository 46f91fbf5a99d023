import type { Routes } from '../../navigation/types';
import { RaidEntryScreen } from './screens/RaidEntryScreen';
import { RaidRoomScreen } from './screens/RaidRoomScreen';
import { TrainerProfileScreen } from './screens/TrainerProfileScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    RaidEntry: { bossId: string; role: 'host' | 'guest' };
    RaidRoom: undefined;
    TrainerProfile: undefined;
  }
}

export const roomsRoutes = {
  RaidEntry: { component: RaidEntryScreen },
  RaidRoom: { component: RaidRoomScreen, link: { tab: 'raids', path: 'room' } },
  TrainerProfile: { component: TrainerProfileScreen, link: { tab: 'settings', path: 'trainer' } },
} satisfies Routes;
