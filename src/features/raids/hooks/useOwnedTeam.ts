import { useCallback } from 'react';
import {
  type BossDefinition,
  canRankCounters,
  type CounterOptions,
  type OwnedTeam,
  pickOwnedTeam,
} from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { useCreatures } from '../../../store/collection';
import { useDeferredResult } from './useDeferredResult';

const EMPTY_TEAM: OwnedTeam = { picks: [], trainerCount: null, improvement: null };

/** Returns the player's best team, or undefined until `boss` and the collection are ranked. */
export function useOwnedTeam(
  boss: BossDefinition | undefined,
  { level, weather, bossFast, bossCharged }: CounterOptions = {},
): OwnedTeam | undefined {
  const catalog = useCatalog();
  const creatures = useCreatures();
  return useDeferredResult(
    useCallback(() => {
      if (!boss || !creatures) {
        return undefined;
      }
      return creatures.length > 0 && canRankCounters(catalog, boss)
        ? pickOwnedTeam(catalog, boss, creatures, { level, weather, bossFast, bossCharged })
        : EMPTY_TEAM;
    }, [catalog, boss, creatures, level, weather, bossFast, bossCharged]),
  );
}
