import type { TrainerProfile } from '../../../../domain/src';
import { memoizeByServices, type Services } from '../../../services';
import { createPersistedStore } from '../../../storage/createPersistedStore';

interface StoredProfile {
  profile: TrainerProfile | null;
  /** The account that uses the profile; null until one is signed in. */
  ownerId: string | null;
}

const EMPTY_PROFILE: StoredProfile = { profile: null, ownerId: null };

/** The player's own name and code. Other players' codes are never stored. */
export const getProfileStore = memoizeByServices(services =>
  createPersistedStore(services, 'trainerProfile', EMPTY_PROFILE),
);

export function clearTrainerProfile(services: Services, accountId: string): void {
  getProfileStore(services).setState(state =>
    state.ownerId === accountId ? EMPTY_PROFILE : state,
  );
}

interface RaidProgress {
  /** The ended ticket whose explanation the player has seen. */
  seenTicketId: string | null;
  /** The ticket that `completedTasks` belong to. */
  ticketId: string | null;
  completedTasks: string[];
}

export const getProgressStore = memoizeByServices(services =>
  createPersistedStore<RaidProgress>(services, 'raidProgress', {
    seenTicketId: null,
    ticketId: null,
    completedTasks: [],
  }),
);
