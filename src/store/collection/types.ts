import type { Creature } from '../../../domain/src';

/** The outbox is the set of `pending` records. The server refused a `rejected` one. */
export const SYNC_STATES = ['pending', 'synced', 'rejected'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

export interface CollectionRecord {
  id: string;
  updatedAt: string;
  /** Null in a tombstone. */
  creature: Creature | null;
  syncState: SyncState;
}

export interface SyncMetadata {
  /** The account that the collection syncs with; null before the first sign-in. */
  ownerId: string | null;
  /** The latest server revision that the records include. */
  cursor: number;
  /** The device's copy of each screenshot that the server has. */
  localUrisByMediaPath: Record<string, string>;
}

export const INITIAL_METADATA: SyncMetadata = {
  ownerId: null,
  cursor: 0,
  localUrisByMediaPath: {},
};

/** One atomic write. */
export interface CollectionChanges {
  records?: CollectionRecord[];
  /** Records to remove from the device without a tombstone. */
  removedIds?: string[];
  metadata?: SyncMetadata;
}

export interface StoredCollection {
  records: CollectionRecord[];
  corruptIds: string[];
  metadata: SyncMetadata;
}
