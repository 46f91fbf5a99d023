// The rules that need the catalog, the stored record or several fields at once.
import { canRankCounters, type Catalog } from '../../../domain/src/index.ts';
import type { AdminBoss, AdminEvent, AdminRelease } from './admin.schemas.ts';
import { type FieldProblem, listChangedFields } from './content-record.ts';

const SCHEDULE_FIELDS = ['startUtc', 'endUtc', 'localTime'];

function checkOrder(start: string | null, end: string | null, path: string): FieldProblem[] {
  return start !== null && end !== null && end <= start
    ? [{ path, message: 'The end must be after the start.' }]
    : [];
}

function checkMove(catalog: Catalog, moveId: string | null, path: string): FieldProblem[] {
  return moveId === null || catalog.findMove(moveId)
    ? []
    : [{ path, message: `The catalog has no move "${moveId}".` }];
}

function checkChangeNote(event: AdminEvent, stored: AdminEvent | null): FieldProblem[] {
  const isRescheduled =
    stored?.isPublished &&
    listChangedFields(stored, event).some(field => SCHEDULE_FIELDS.includes(field));
  const hasNewNote = event.changeNote !== null && event.changeNote.en !== stored?.changeNote?.en;
  return isRescheduled && !hasNewNote
    ? [{ path: 'changeNote', message: 'The time has changed: write a new change note.' }]
    : [];
}

export function checkEvent(
  event: AdminEvent,
  catalog: Catalog,
  stored: AdminEvent | null,
): FieldProblem[] {
  return [
    ...checkOrder(event.startUtc, event.endUtc, 'endUtc'),
    ...checkChangeNote(event, stored),
    ...event.featured.flatMap((entry, index) =>
      checkMove(catalog, entry.exclusiveMove, `featured.${index}.exclusiveMove`),
    ),
  ];
}

export function checkBoss(boss: AdminBoss, catalog: Catalog): FieldProblem[] {
  const lacksMoves = catalog.findSpecies(boss) && !canRankCounters(catalog, boss);
  return [
    ...checkOrder(boss.activeFrom, boss.activeTo, 'activeTo'),
    ...boss.moves.flatMap((moveId, index) => checkMove(catalog, moveId, `moves.${index}`)),
    ...(lacksMoves ? [{ path: 'moves', message: 'Choose a fast and a charged move.' }] : []),
  ];
}

export function checkRelease({ id, speciesId, form }: AdminRelease): FieldProblem[] {
  const expectedId = `${speciesId}-${form}`;
  return id === expectedId ? [] : [{ path: 'id', message: `The id must be "${expectedId}".` }];
}
