import type { Creature } from '../../../domain/src/index.ts';

const MAX_CLAMPED_TIMESTAMP_COUNT = 8;

export interface CreatureRecord {
  id: string;
  updatedAt: string;
  /** Null in a tombstone. */
  creature: Creature | null;
  clampedTimestamps?: string[] | null;
}

interface MergeInput {
  uploaded: CreatureRecord[];
  /** The stored versions of `uploaded`, and the buddy. */
  stored: CreatureRecord[];
  nowMs: number;
  freeRecordCount: number;
}

export interface MergeResult {
  writes: CreatureRecord[];
  /** The resulting records that the device does not have: newer, clamped or no longer the buddy. */
  corrections: CreatureRecord[];
  overQuotaIds: string[];
  addedCount: number;
}

/** Returns the version to store, or undefined when `stored` stays. The first write wins a tie. */
function resolveWrite(
  uploaded: CreatureRecord,
  stored: CreatureRecord | undefined,
  nowMs: number,
): CreatureRecord | undefined {
  const uploadedMs = Date.parse(uploaded.updatedAt);
  const storedMs = stored ? Date.parse(stored.updatedAt) : -Infinity;
  const clampedTimestamps = stored?.clampedTimestamps;
  if (uploadedMs <= storedMs || clampedTimestamps?.includes(uploaded.updatedAt)) {
    return undefined;
  }
  if (uploadedMs <= nowMs) {
    return { ...uploaded, clampedTimestamps };
  }
  const updatedAt = new Date(Math.max(nowMs, storedMs + 1)).toISOString();
  return {
    id: uploaded.id,
    updatedAt,
    creature: uploaded.creature && { ...uploaded.creature, updatedAt },
    clampedTimestamps: [...(clampedTimestamps ?? []), uploaded.updatedAt].slice(
      -MAX_CLAMPED_TIMESTAMP_COUNT,
    ),
  };
}

/** All buddies but the latest, without the flag. `updatedAt` stays, so no real edit loses to this. */
function listFormerBuddies(records: CreatureRecord[]): CreatureRecord[] {
  return records
    .filter(record => record.creature?.isBuddy)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .slice(1)
    .map(record => ({ ...record, creature: { ...record.creature!, isBuddy: false } }));
}

export function mergeRecords({
  uploaded,
  stored,
  nowMs,
  freeRecordCount,
}: MergeInput): MergeResult {
  const records = new Map(stored.map(record => [record.id, record]));
  const writtenIds = new Set<string>();
  const correctedIds = new Set<string>();
  const overQuotaIds: string[] = [];

  for (const record of uploaded) {
    const previous = records.get(record.id);
    if (!previous && records.size - stored.length >= freeRecordCount) {
      overQuotaIds.push(record.id);
      continue;
    }
    const write = resolveWrite(record, previous, nowMs);
    if (write) {
      records.set(record.id, write);
      writtenIds.add(record.id);
    }
    if (write?.updatedAt !== record.updatedAt) {
      correctedIds.add(record.id);
    }
  }
  for (const record of listFormerBuddies([...records.values()])) {
    records.set(record.id, record);
    writtenIds.add(record.id);
    correctedIds.add(record.id);
  }

  const listRecords = (ids: Set<string>) => [...ids].map(id => records.get(id)!);
  return {
    writes: listRecords(writtenIds),
    corrections: listRecords(correctedIds),
    overQuotaIds,
    addedCount: records.size - stored.length,
  };
}
