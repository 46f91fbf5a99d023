import { Injectable } from '@nestjs/common';
import { CatalogService } from '../catalog/catalog.service.ts';
import { ApiError } from '../http/api-error.ts';
import type { ChangePage, ChangeQuery } from './admin.schemas.ts';
import { ChangesRepository, type StoredChange } from './changes.repository.ts';
import { type ContentRecord, listChangedFields } from './content-record.ts';
import { ContentResources } from './content-resources.ts';
import { RecordWriter } from './record-writer.ts';
import { RecordsRepository } from './records.repository.ts';
import { checkRecord, createValidationError, parseRecord } from './validate-record.ts';

/** Returns `current` with the fields of `change` restored, or null to revert a creation. */
function restoreFields({ before, after }: StoredChange, current: ContentRecord | null) {
  const changedFields = listChangedFields(before, after);
  const conflicts = listChangedFields(after, current).filter(name => changedFields.includes(name));
  if (conflicts.length > 0) {
    throw new ApiError('conflict', `A later change modified the fields ${conflicts.join(', ')}.`);
  }
  if (!before || !current) {
    return before;
  }
  return { ...current, ...Object.fromEntries(changedFields.map(name => [name, before[name]])) };
}

@Injectable()
export class ChangesService {
  constructor(
    private readonly resources: ContentResources,
    private readonly repository: ChangesRepository,
    private readonly records: RecordsRepository,
    private readonly writer: RecordWriter,
    private readonly catalogs: CatalogService,
  ) {}

  async listChanges(query: ChangeQuery): Promise<ChangePage> {
    const changes = (await this.repository.list(query)).map(change => ({
      ...change,
      changedFields: listChangedFields(change.before, change.after),
    }));
    return { changes, total: await this.repository.count(query) };
  }

  /** Keeps later changes to other fields, and fails if a later change modified the same ones. */
  async revertChange(id: number, editorId: string): Promise<void> {
    const change = await this.repository.find(id);
    if (!change) {
      throw new ApiError('not_found', `No change has the id ${id}.`);
    }
    const resource = this.resources.byName[change.resource];
    const catalog = await this.catalogs.getCatalog();

    function validateRestored(restored: ContentRecord): ContentRecord {
      const { record, problems } = parseRecord(resource, restored);
      // Without a stored record to compare with, restored times need no new change note.
      const allProblems = record ? checkRecord(resource, record, catalog, null) : problems;
      if (!record || allProblems.length > 0) {
        throw createValidationError(allProblems);
      }
      return record;
    }

    await this.records.runExclusively(async transaction => {
      const current = await this.records.find(resource, change.recordId, transaction);
      const restored = restoreFields(change, current);
      const write = { resource, before: current, after: restored && validateRestored(restored) };
      await this.writer.write(write, { editorId, source: 'revert' }, transaction);
    });
  }
}
