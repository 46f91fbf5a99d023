import { Injectable } from '@nestjs/common';
import { DAY_MS } from '../../../domain/src/index.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import { Clock } from '../clock/clock.ts';
import { ApiError } from '../http/api-error.ts';
import type { Period, ResourceName } from './admin.schemas.ts';
import { type ContentRecord, listChangedFields } from './content-record.ts';
import { ContentResources } from './content-resources.ts';
import { RecordWriter } from './record-writer.ts';
import { RecordsRepository } from './records.repository.ts';
import { checkRecord, createValidationError, parseRecord } from './validate-record.ts';

function requireVersion(stored: ContentRecord | null, updatedAt: string | undefined): void {
  if (stored?.updatedAt !== updatedAt) {
    const state = stored ? `has updatedAt ${stored.updatedAt}` : 'does not exist';
    throw new ApiError('conflict', `The record ${state}; the request has ${updatedAt ?? 'none'}.`);
  }
}

@Injectable()
export class RecordsService {
  constructor(
    private readonly resources: ContentResources,
    private readonly repository: RecordsRepository,
    private readonly writer: RecordWriter,
    private readonly catalogs: CatalogService,
    private readonly clock: Clock,
  ) {}

  listRecords(name: ResourceName, period: Period): Promise<ContentRecord[]> {
    // A local end time passes in the last zone 12 hours after its UTC value.
    const endedBefore = new Date(this.clock.getNow().getTime() - DAY_MS / 2);
    return this.repository.list(this.resources.byName[name], { period, endedBefore });
  }

  async getRecord(name: ResourceName, id: string): Promise<ContentRecord> {
    const record = await this.repository.find(this.resources.byName[name], id);
    if (!record) {
      throw new ApiError('not_found', `No record of ${name} has the id "${id}".`);
    }
    return record;
  }

  /** Creates a record that has no `updatedAt`, and otherwise replaces that version of it. */
  async saveRecord(name: ResourceName, input: unknown, editorId: string): Promise<ContentRecord> {
    const resource = this.resources.byName[name];
    const { record, problems: fieldProblems } = parseRecord(resource, input);
    if (!record) {
      throw createValidationError(fieldProblems);
    }
    const catalog = await this.catalogs.getCatalog();

    return this.repository.runExclusively(async transaction => {
      const stored = await this.repository.find(resource, record.id, transaction);
      requireVersion(stored, record.updatedAt);
      const problems = checkRecord(resource, record, catalog, stored);
      if (problems.length > 0) {
        throw createValidationError(problems);
      }
      if (stored && listChangedFields(stored, record).length === 0) {
        return stored;
      }
      const write = { resource, before: stored, after: record };
      return (await this.writer.write(write, { editorId, source: 'form' }, transaction))!;
    });
  }

  deleteRecord(name: ResourceName, id: string, updatedAt: string, editorId: string): Promise<void> {
    const resource = this.resources.byName[name];
    return this.repository.runExclusively(async transaction => {
      const stored = await this.repository.find(resource, id, transaction);
      requireVersion(stored, updatedAt);
      const write = { resource, before: stored, after: null };
      await this.writer.write(write, { editorId, source: 'form' }, transaction);
    });
  }
}
