import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  type Catalog,
  type CounterList,
  limitCounters,
  type RaidBoss,
  rankCounters,
  SECOND_MS,
} from '../../../../domain/src';
import { createTimeoutFetch, readData, useApi } from '../../../api';
import { useCatalog } from '../../../catalog';
import { useServices } from '../../../services';
import { useIsSubscriber } from '../../../store/session';
import { areDefaultConditions, type CounterConditions } from '../utils/counterConditions';

/** Shorter than the default, since the device can compute the same list. */
const REQUEST_TIMEOUT_MS = 2 * SECOND_MS;

function rankOnDevice(catalog: Catalog, boss: RaidBoss, conditions: CounterConditions) {
  const counters = rankCounters(catalog, boss, conditions);
  return {
    counters: counters.map(counter => ({ ...counter, verified: false })),
    counterCount: counters.length,
  };
}

/**
 * Returns the counters of `boss`, which `catalog` must be able to rank. The default list comes with
 * the boss. Another one comes from the server, or from the same engine on the device if that fails.
 */
export function useCounterList(
  boss: RaidBoss,
  conditions: CounterConditions,
): CounterList & { isLoading: boolean } {
  const api = useApi();
  const services = useServices();
  const catalog = useCatalog();
  const isSubscriber = useIsSubscriber();
  const isDefault = areDefaultConditions(conditions);
  const { data, isPending, isPlaceholderData } = useQuery({
    queryKey: ['counters', boss.id, boss.updatedAt, conditions, isSubscriber],
    queryFn() {
      const params = { path: { id: boss.id }, query: conditions };
      const fetch = createTimeoutFetch(services, REQUEST_TIMEOUT_MS);
      return readData(api.GET('/bosses/{id}/counters', { params, fetch })).catch(() =>
        rankOnDevice(catalog, boss, conditions),
      );
    },
    enabled: !isDefault,
    networkMode: 'always',
    placeholderData: keepPreviousData,
  });
  const list: CounterList = isDefault || !data ? boss : data;
  const { counters, counterCount } = useMemo(
    () => limitCounters(list, isSubscriber),
    [list, isSubscriber],
  );
  return { counters, counterCount, isLoading: !isDefault && (isPending || isPlaceholderData) };
}
