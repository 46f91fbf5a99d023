import type { GetListParams } from 'react-admin';
import { normalizeSearchText, parseSearchTerms } from '../../../../domain/src/index.ts';
import type { AdminRecord } from './types.ts';

function listTexts(value: unknown): string[] {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).flatMap(listTexts);
  }
  return typeof value === 'string' ? [value] : [];
}

function matchesSearch(record: AdminRecord, query: string): boolean {
  const text = listTexts(record).map(normalizeSearchText).join(' ');
  return parseSearchTerms(query).every(term => text.includes(term));
}

/** Searches, filters by equality, sorts and paginates the records of one period. */
export function selectPage(records: AdminRecord[], { filter, sort, pagination }: GetListParams) {
  const { period: _period, q: query, ...expectedValues } = filter ?? {};
  const { field = 'id', order } = sort ?? {};
  const { page = 1, perPage = records.length } = pagination ?? {};
  // An unannounced time sorts last.
  const getSortKey = (record: AdminRecord) => String(Reflect.get(record, field) ?? 'z');

  const matches = records
    .filter(record => !query || matchesSearch(record, query))
    .filter(record =>
      Object.entries(expectedValues).every(([name, value]) => Reflect.get(record, name) === value),
    )
    .toSorted((first, second) => {
      const comparison = getSortKey(first).localeCompare(getSortKey(second));
      return order === 'DESC' ? -comparison : comparison;
    });
  return { data: matches.slice((page - 1) * perPage, page * perPage), total: matches.length };
}
