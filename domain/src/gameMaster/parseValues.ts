import { CREATURE_TYPES, type BaseStats, type CreatureType } from '../catalog/types.ts';
import type { SourceStats } from './templates.ts';

export function parseType(sourceType: string | undefined): CreatureType {
  const type = CREATURE_TYPES.find(name => `POKEMON_TYPE_${name.toUpperCase()}` === sourceType);
  if (!type) {
    throw new Error(`Unknown type in the game master: ${sourceType}`);
  }
  return type;
}

export function parseTypes(primary?: string, secondary?: string): CreatureType[] {
  return secondary ? [parseType(primary), parseType(secondary)] : [parseType(primary)];
}

/** Returns undefined for the empty `stats` of a template that only reserves an ID. */
export function parseStats(stats: SourceStats | undefined): BaseStats | undefined {
  if (!stats?.baseAttack || !stats.baseDefense || !stats.baseStamina) {
    return undefined;
  }
  return { baseAtk: stats.baseAttack, baseDef: stats.baseDefense, baseSta: stats.baseStamina };
}

/** Converts an English name to an ID: "Mr. Mime" to `mr_mime`, "Nidoran♀" to `nidoran_female`. */
export function createSpeciesId(englishName: string): string {
  return englishName
    .normalize('NFD')
    .toLowerCase()
    .replace('♀', ' female')
    .replace('♂', ' male')
    .replace(/[\u0300-\u036f'’.:]/g, '')
    .replace(/[^a-z0-9]+/g, '_');
}

/** Converts `shadow_rider` to "Shadow Rider", the fallback for an ID that no name table has. */
export function formatIdAsName(id: string): string {
  return id.replaceAll('_', ' ').replace(/\b[a-z]/g, letter => letter.toUpperCase());
}
