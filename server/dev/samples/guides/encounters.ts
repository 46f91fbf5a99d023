import type { Encounter } from '../../../../domain/src/index.ts';
import { parseSpeciesKey } from '../sample-text.ts';

/** Parses species keys separated by spaces. A trailing `*` means that the creature can be shiny. */
export function parseEncounters(keys: string): Encounter[] {
  return keys
    .split(' ')
    .filter(Boolean)
    .map(key => ({ ...parseSpeciesKey(key.replace('*', '')), shinyAvailable: key.endsWith('*') }));
}
