import { STAT_FIELDS, type Creature } from '../../../domain/src';
import { SYNC_STATES, type CollectionRecord, type SyncMetadata } from './types';

// The checks are written out because a schema library is too slow for 10,000 records on Hermes.
const isString = (value: unknown) => typeof value === 'string';
const isOptionalString = (value: unknown) => value === null || isString(value);

function hasCreatureShape(creature: Creature, id: string): boolean {
  return (
    creature.id === id &&
    [creature.speciesId, creature.form, creature.createdAt, creature.updatedAt].every(isString) &&
    [creature.nickname, creature.fast, creature.caughtDate].every(isOptionalString) &&
    STAT_FIELDS.every(field => creature[field] === null || typeof creature[field] === 'number') &&
    creature.charged.every(isString) &&
    creature.status.every(isString) &&
    creature.megaForms.every(mega => isString(mega.kind) && isOptionalString(mega.screenshotUri))
  );
}

/** Returns undefined when `json` is not the record `id`. */
export function parseRecord(id: string, json: string): CollectionRecord | undefined {
  try {
    const record: CollectionRecord = JSON.parse(json);
    const isValid =
      record.id === id &&
      !Number.isNaN(Date.parse(record.updatedAt)) &&
      SYNC_STATES.includes(record.syncState) &&
      (record.creature === null || hasCreatureShape(record.creature, id));
    return isValid ? record : undefined;
  } catch {
    return undefined;
  }
}

/** Returns undefined when `json` is not sync metadata. */
export function parseMetadata(json: string): SyncMetadata | undefined {
  try {
    const metadata: SyncMetadata = JSON.parse(json);
    const isValid =
      isOptionalString(metadata.ownerId) &&
      Number.isInteger(metadata.cursor) &&
      Object.values(metadata.localUrisByMediaPath).every(isString);
    return isValid ? metadata : undefined;
  } catch {
    return undefined;
  }
}
