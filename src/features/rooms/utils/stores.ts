import type { TrainerProfile } from '../../../../domain/src';
import { memoizeByServices } from '../../../services';
import { createPersistedStore } from '../../../storage/createPersistedStore';

/** The player's own name and code. Other players' codes are never stored. */
export const getProfileStore = memoizeByServices(services =>
  createPersistedStore<{ profile: TrainerProfile | null }>(services, 'trainerProfile', {
    profile: null,
  }),
);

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
