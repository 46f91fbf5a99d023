import type { ComponentType } from 'react';
import type { Catalog } from '../../../../domain/src/index.ts';
import type { AdminBoss, AdminEvent, AdminGuide } from '../api/types.ts';

export type ContentRecord = AdminEvent | AdminBoss | AdminGuide;

/** What the shared create and edit pages need to know about events, bosses or guides. */
export interface RecordType<Fields extends ContentRecord> {
  /** Such as "event". */
  noun: string;
  blankRecord: Fields;
  Inputs: ComponentType;
  getTitle(record: Fields, catalog: Catalog): string;
  /** The fields that a duplicate does not take over from its original. */
  duplicateOverrides?: Partial<Fields>;
}

const MAX_SLUG_LENGTH = 60;

/** The id appears in shared links, so it starts with the title. */
export function createRecordId(title: string): string {
  const words = title
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  const [randomNumber] = crypto.getRandomValues(new Uint32Array(1));
  return `${words?.join('-').slice(0, MAX_SLUG_LENGTH) ?? 'record'}-${randomNumber!.toString(36)}`;
}
