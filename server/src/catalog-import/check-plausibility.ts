import type { CatalogSnapshot, Move, Species } from '../../../domain/src/index.ts';
import { type CatalogChanges, type EntryChanges, getEntryKey } from './compare-catalogs.ts';

const MAX_MISSING_SHARE = 0.02;
const MAX_CHANGED_SHARE = 0.1;
const MAX_STAT = 1000;
const MAX_MOVE_DURATION_MS = 20_000;

/** Names and move pools are absent because routine updates change many of them. */
const GUARDED_FORM_FIELDS = ['baseAtk', 'baseDef', 'baseSta', 'types', 'canDynamax', 'dex'];
const GUARDED_MOVE_FIELDS = ['power', 'energy', 'durationMs', 'type', 'kind'];

function isInRange(value: number, minimum: number, maximum: number): boolean {
  return value >= minimum && value <= maximum;
}

function checkMissing<Entry>(noun: string, { missing, previousCount }: EntryChanges<Entry>) {
  return missing.length > previousCount * MAX_MISSING_SHARE
    ? [`${missing.length} of ${previousCount} ${noun} are missing.`]
    : [];
}

function checkMassChange<Entry>(noun: string, changes: EntryChanges<Entry>, guarded: string[]) {
  const { length } = changes.changed.filter(({ fields }) =>
    fields.some(field => guarded.includes(field)),
  );
  return length > changes.previousCount * MAX_CHANGED_SHARE
    ? [`The battle values of ${length} ${noun} change.`]
    : [];
}

function hasPlausibleStats({ baseAtk, baseDef, baseSta }: Species): boolean {
  return [baseAtk, baseDef, baseSta].every(stat => isInRange(stat, 1, MAX_STAT));
}

function hasPlausibleValues({ power, energy, durationMs }: Move): boolean {
  return (
    isInRange(power, 0, 10_000) &&
    isInRange(energy, 0, 100) &&
    isInRange(durationMs, 1, MAX_MOVE_DURATION_MS)
  );
}

/** Returns the reasons to refuse `snapshot`. */
export function checkPlausibility(
  snapshot: CatalogSnapshot,
  { forms, moves }: CatalogChanges,
  allowsLargeChange: boolean,
): string[] {
  const outliers = [
    ...snapshot.species.filter(species => !hasPlausibleStats(species)),
    ...snapshot.moves.filter(move => !hasPlausibleValues(move)),
  ];
  const formsWithoutMoves = forms.changed
    .filter(({ before, after }) => before.fastMoves.length > 0 && after.fastMoves.length === 0)
    .map(({ after }) => after);
  const largeChanges = [
    ...checkMissing('forms', forms),
    ...checkMissing('moves', moves),
    ...checkMassChange('forms', forms, GUARDED_FORM_FIELDS),
    ...checkMassChange('moves', moves, GUARDED_MOVE_FIELDS),
  ];
  return [
    ...checkMissing('fast move pools', { ...forms, missing: formsWithoutMoves }),
    ...outliers.map(entry => `${getEntryKey(entry)} has a value outside the plausible range.`),
    ...(allowsLargeChange ? [] : largeChanges),
  ];
}
