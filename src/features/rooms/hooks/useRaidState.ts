import { type QueryObserverOptions, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../../domain/src';
import { getQueryClient } from '../../../api/queryClient';
import { type Services, useServices } from '../../../services';
import { getTokenStore } from '../../../store/session';
import { fetchRaidState, type RaidState } from '../utils/raidState';

export const POLL_INTERVAL_MS = 5 * SECOND_MS;
const RAID_QUERY_KEY = 'raid';

type PollOptions = Pick<
  QueryObserverOptions<RaidState | null>,
  'refetchInterval' | 'refetchIntervalInBackground'
>;

export function refreshRaidState(services: Services): Promise<void> {
  return getQueryClient(services).invalidateQueries({ queryKey: [RAID_QUERY_KEY] });
}

/** `data` is null for a player without a recent ticket. `useRaidTracking` keeps it current. */
export function useRaidState(pollOptions: PollOptions = {}) {
  const services = useServices();
  const token = useStore(getTokenStore(services), state => state.token);
  return useQuery<RaidState | null>({
    queryKey: [RAID_QUERY_KEY, token],
    queryFn: ({ client, queryKey }) =>
      fetchRaidState(services, client.getQueryData<RaidState | null>(queryKey)?.ticket),
    enabled: token !== null,
    staleTime: 0,
    gcTime: 0,
    // A query that paused offline would not resume while the player is in the game.
    networkMode: 'always',
    refetchOnReconnect: true,
    ...pollOptions,
  });
}
