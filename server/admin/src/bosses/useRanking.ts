import { useQuery } from '@tanstack/react-query';
import type { BossDefinition } from '../../../../domain/src/index.ts';
import { api, getData } from '../api/client.ts';

/** Loads the full counter list of a boss, saved or not. */
export function useRanking(
  { speciesId, form, tier, shadow, moves }: BossDefinition,
  enabled: boolean,
) {
  const body = { speciesId, form, tier, shadow, moves };
  return useQuery({
    queryKey: ['counters', body],
    queryFn: () => getData(api.POST('/admin/counters', { body })),
    enabled,
  });
}
