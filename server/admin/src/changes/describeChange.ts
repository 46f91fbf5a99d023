import type { Catalog } from '../../../../domain/src/index.ts';
import type { AdminBoss, AdminChange, AdminEvent, AdminGuide } from '../api/types.ts';
import { formatSpecies } from '../catalog/CatalogProvider.tsx';
import type { BadgeTone } from '../components/Badge.tsx';
import { formatGuide } from '../guides/guideKinds.ts';

const ISO_INSTANT = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d):[\d.]+Z$/;

const FIELD_LABELS: Record<string, string> = {
  startUtc: 'start',
  endUtc: 'end',
  activeFrom: 'start',
  activeTo: 'end',
  validTo: 'valid until',
  isPublished: 'published',
  isReleased: 'released',
  isShadowReleased: 'shadow released',
  speciesId: 'creature',
  verifiedFingerprint: 'verified list',
  payload: 'guide',
};

export function formatChangeTitle(
  { resource, before, after }: AdminChange,
  catalog: Catalog,
): string {
  const record = after ?? before;
  switch (resource) {
    case 'events':
      return (record as AdminEvent).name.en;
    case 'guides':
      return formatGuide(record as AdminGuide);
    case 'bosses':
      return `${formatSpecies(catalog, record as AdminBoss)} (boss)`;
    case 'releases':
      return `${formatSpecies(catalog, record as AdminBoss)} (release status)`;
  }
}

export function getChangeBadge({ before, after }: AdminChange): { label: string; tone: BadgeTone } {
  if (!after) {
    return { label: 'Deleted', tone: 'error' };
  }
  return before ? { label: 'Edited', tone: 'primary' } : { label: 'Created', tone: 'success' };
}

function formatKey(key: string): string {
  if (/^\d+$/.test(key)) {
    return String(Number(key) + 1);
  }
  return FIELD_LABELS[key] ?? key.replace(/(?<=[a-z])[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
}

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  return String(value ?? '').replace(ISO_INSTANT, '$1 $2');
}

export interface Difference {
  path: string;
  before: string;
  after: string;
}

function compareValues(path: string, before: unknown, after: unknown): Difference[] {
  const objects = [before, after].filter(value => typeof value === 'object' && value !== null);
  if (objects.length === 0) {
    const texts = { before: formatValue(before), after: formatValue(after) };
    return texts.before === texts.after ? [] : [{ path, ...texts }];
  }
  return [...new Set(objects.flatMap(Object.keys))].flatMap(key =>
    compareValues(`${path} › ${formatKey(key)}`, Object(before)[key], Object(after)[key]),
  );
}

/** Returns the single values that an edit changed, and none for a creation or a deletion. */
export function listDifferences({ before, after, changedFields }: AdminChange): Difference[] {
  return before && after
    ? changedFields.flatMap(field => compareValues(formatKey(field), before[field], after[field]))
    : [];
}
