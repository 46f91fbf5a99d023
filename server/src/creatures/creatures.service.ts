import { Inject, Injectable } from '@nestjs/common';
import type { Creature } from '../../../domain/src/index.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { CreaturesRepository } from './creatures.repository.ts';
import type { DownloadPage, Upload, UploadResult } from './creatures.schemas.ts';
import { type CreatureRecord, mergeRecords } from './merge-records.ts';

function splitRecords(records: CreatureRecord[]) {
  return {
    creatures: records.flatMap(({ creature }) => creature ?? []),
    deletions: records.flatMap(({ id, updatedAt, creature }) =>
      creature ? [] : { id, updatedAt },
    ),
  };
}

/** The schema reduces an invalid record to its id. */
function isValid<Item extends { id: string }>(item: Item): item is Item & { updatedAt: string } {
  return 'updatedAt' in item;
}

function readUpload({ creatures, deletions }: Upload) {
  const records: CreatureRecord[] = [
    ...(creatures.filter(isValid) as Creature[]).map(creature => ({
      id: creature.id,
      updatedAt: creature.updatedAt,
      creature,
    })),
    ...deletions.filter(isValid).map(deletion => ({ ...deletion, creature: null })),
  ];
  const invalidItems = [...creatures, ...deletions].filter(item => !isValid(item));
  return { records, invalidIds: invalidItems.map(({ id }) => id) };
}

@Injectable()
export class CreaturesService {
  constructor(
    private readonly repository: CreaturesRepository,
    private readonly database: Database,
    private readonly clock: Clock,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async downloadChanges(userId: string, cursor: number): Promise<DownloadPage> {
    const pageSize = this.config.SYNC_PAGE_SIZE;
    const records = await this.repository.listAfter(userId, cursor, pageSize + 1);
    const page = records.slice(0, pageSize);
    return {
      ...splitRecords(page),
      cursor: page.at(-1)?.revision ?? cursor,
      hasMore: records.length > pageSize,
    };
  }

  uploadChanges(userId: string, upload: Upload): Promise<UploadResult> {
    const { records, invalidIds } = readUpload(upload);
    return this.database.runTransaction(async transaction => {
      const { revision, recordCount } = await this.repository.lockCollection(transaction, userId);
      const ids = [...new Set(records.map(({ id }) => id))];
      const { writes, corrections, overQuotaIds, addedCount } = mergeRecords({
        uploaded: records,
        stored: await this.repository.listForMerge(transaction, userId, ids),
        nowMs: this.clock.getNow().getTime(),
        freeRecordCount: this.config.MAX_COLLECTION_RECORD_COUNT - recordCount,
      });
      const cursor = revision + writes.length;
      await this.repository.saveRecords(transaction, userId, writes, {
        revision: cursor,
        recordCount: recordCount + addedCount,
      });
      return {
        ...splitRecords(corrections),
        previousCursor: revision,
        cursor,
        rejections: [
          ...invalidIds.map(id => ({ id, code: 'invalid_request' as const })),
          ...overQuotaIds.map(id => ({ id, code: 'quota_exceeded' as const })),
        ],
      };
    });
  }

  /** Returns the version that is stored afterwards. */
  async saveCreature(userId: string, creature: Creature): Promise<Creature> {
    const result = await this.uploadChanges(userId, { creatures: [creature], deletions: [] });
    if (result.rejections.length > 0) {
      const limit = this.config.MAX_COLLECTION_RECORD_COUNT;
      throw new ApiError('quota_exceeded', `The collection has its limit of ${limit} records.`);
    }
    if (result.deletions.length > 0) {
      throw new ApiError('conflict', `Creature ${creature.id} was deleted after its updatedAt.`);
    }
    return result.creatures.find(({ id }) => id === creature.id) ?? creature;
  }
}
