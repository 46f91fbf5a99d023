import { isDeepStrictEqual } from 'node:util';

/** A record of any resource. */
export interface ContentRecord {
  id: string;
  updatedAt?: string;
  [field: string]: unknown;
}

export interface FieldProblem {
  path: string;
  message: string;
}

/** The server maintains these, so they are not part of an edit. */
const METADATA_FIELDS = ['updatedAt', 'isSample', 'previousSchedule'];

/** Returns the top-level fields that differ. A missing record differs in every field. */
export function listChangedFields(
  before: ContentRecord | null,
  after: ContentRecord | null,
): string[] {
  return Object.keys({ ...before, ...after }).filter(
    field =>
      !METADATA_FIELDS.includes(field) && !isDeepStrictEqual(before?.[field], after?.[field]),
  );
}
