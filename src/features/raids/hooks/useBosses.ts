import { useEffect, useMemo } from 'react';
import {
  FREE_COUNTER_COUNT,
  limitCounters,
  resolveBosses,
  type ResolvedBoss,
} from '../../../../domain/src';
import { type CachedContent, readData, useApi, useCachedContent } from '../../../api';
import { useFormat } from '../../../i18n';
import { useIsSubscriber } from '../../../store/session';

function useCachedBosses() {
  const api = useApi();
  return useCachedContent('bosses', () => readData(api.GET('/bosses')));
}

/**
 * Returns the cached bosses, resolved in the device's time zone and sorted by start. The cache can
 * outlive an entitlement, so the counter lists are limited here as well as on the server.
 */
export function useBosses(): CachedContent<ResolvedBoss[]> {
  const content = useCachedBosses();
  const isSubscriber = useIsSubscriber();
  const { timeZone } = useFormat();
  const value = useMemo(
    () =>
      content.value &&
      resolveBosses(content.value, timeZone).map(boss => limitCounters(boss, isSubscriber)),
    [content.value, timeZone, isSubscriber],
  );
  return { ...content, value };
}

/** Keeps the bosses cached for offline use, and loads them again when the entitlement changes. */
export function useBossesRefresh(): void {
  const { value: bosses = [], refresh } = useCachedBosses();
  const isSubscriber = useIsSubscriber();
  const isOutdated = bosses.some(({ counters, counterCount }) =>
    isSubscriber ? counters.length < counterCount : counters.length > FREE_COUNTER_COUNT,
  );
  useEffect(() => {
    if (isOutdated) {
      void refresh();
    }
  }, [isOutdated, isSubscriber, refresh]);
}
