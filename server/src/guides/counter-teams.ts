import { LRUCache } from 'lru-cache';
import {
  type Catalog,
  type Guide,
  listGuideEncounters,
  pickVillainTeam,
  type RankedCounter,
} from '../../../domain/src/index.ts';

const TEAM_CACHE_SIZE = 500;

/** Keyed by content, so a reload of the guides ranks only the lineups that changed. */
const teamCache = new LRUCache<string, RankedCounter[]>({ max: TEAM_CACHE_SIZE });

export function addCounterTeam(guide: Guide, catalog: Catalog): Guide {
  if (guide.kind !== 'rocket' || !listGuideEncounters(guide).every(catalog.findSpecies)) {
    return guide;
  }
  const slots = guide.payload.slots.map(slot => slot.options);
  const key = JSON.stringify([catalog.version, slots]);
  const counterTeam = teamCache.get(key) ?? pickVillainTeam(catalog, slots);
  teamCache.set(key, counterTeam);
  return { ...guide, counterTeam };
}
