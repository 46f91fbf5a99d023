import { isDeepStrictEqual } from 'node:util';
import type { CatalogSnapshot, Move, Species } from '../../../domain/src/index.ts';

export interface EntryChanges<Entry> {
  previousCount: number;
  added: Entry[];
  missing: Entry[];
  changed: { before: Entry; after: Entry; fields: (keyof Entry & string)[] }[];
}

export interface CatalogChanges {
  forms: EntryChanges<Species>;
  moves: EntryChanges<Move>;
}

export function getEntryKey(entry: Species | Move): string {
  return 'form' in entry ? `${entry.id}/${entry.form}` : entry.id;
}

function compareEntries<Entry extends Species | Move>(
  previousEntries: Entry[],
  nextEntries: Entry[],
): EntryChanges<Entry> {
  const previousKeys = new Set(previousEntries.map(getEntryKey));
  const nextByKey = new Map(nextEntries.map(entry => [getEntryKey(entry), entry]));
  return {
    previousCount: previousEntries.length,
    added: nextEntries.filter(entry => !previousKeys.has(getEntryKey(entry))),
    missing: previousEntries.filter(entry => !nextByKey.has(getEntryKey(entry))),
    changed: previousEntries.flatMap(before => {
      const after = nextByKey.get(getEntryKey(before)) ?? before;
      const allFields = Object.keys({ ...before, ...after }) as (keyof Entry & string)[];
      const fields = allFields.filter(field => !isDeepStrictEqual(before[field], after[field]));
      return fields.length > 0 ? [{ before, after, fields }] : [];
    }),
  };
}

export function compareCatalogs(previous: CatalogSnapshot, next: CatalogSnapshot): CatalogChanges {
  return {
    forms: compareEntries(previous.species, next.species),
    moves: compareEntries(previous.moves, next.moves),
  };
}

function formatEntryChanges<Entry extends Species | Move>(
  title: string,
  { added, missing, changed }: EntryChanges<Entry>,
): string[] {
  return [
    `${title}: ${added.length} added, ${changed.length} changed, ${missing.length} missing and kept`,
    ...added.map(entry => `  + ${getEntryKey(entry)}`),
    ...changed.flatMap(({ before, after, fields }) =>
      fields.map(field => {
        const values = [before, after].map(entry => JSON.stringify(entry[field] ?? null));
        return `  ~ ${getEntryKey(before)} ${field}: ${values.join(' -> ')}`;
      }),
    ),
    ...missing.map(entry => `  ? ${getEntryKey(entry)}`),
  ];
}

export function formatChanges({ forms, moves }: CatalogChanges): string {
  return [...formatEntryChanges('Forms', forms), ...formatEntryChanges('Moves', moves)].join('\n');
}
