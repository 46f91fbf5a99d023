import { Injectable } from '@nestjs/common';
import type { Catalog } from '../../../domain/src/index.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import type { ImportFile, ImportReport } from './admin.schemas.ts';
import { type ContentRecord, type FieldProblem, listChangedFields } from './content-record.ts';
import { type ContentResource, ContentResources } from './content-resources.ts';
import { type RecordWrite, RecordWriter } from './record-writer.ts';
import { RecordsRepository } from './records.repository.ts';
import { checkRecord, createValidationError, parseRecord } from './validate-record.ts';

function isOutdated(record: ContentRecord, stored: ContentRecord | null): boolean {
  return Boolean(record.updatedAt && stored?.updatedAt && record.updatedAt < stored.updatedAt);
}

/** The path of a problem is `<resource>.<index>.<field>`. */
function planImport(
  resource: ContentResource,
  inputs: unknown[],
  storedRecords: ContentRecord[],
  catalog: Catalog,
): { writes: RecordWrite[]; problems: FieldProblem[] } {
  const storedById = new Map(storedRecords.map(record => [record.id, record]));
  const seenIds = new Set<string>();
  const writes: RecordWrite[] = [];

  function planRecord(input: unknown): FieldProblem[] {
    const { record, problems } = parseRecord(resource, input);
    if (!record) {
      return problems;
    }
    if (seenIds.has(record.id)) {
      return [{ path: 'id', message: 'An earlier record of the file has the same id.' }];
    }
    seenIds.add(record.id);
    const stored = storedById.get(record.id) ?? null;
    if (listChangedFields(stored, record).length === 0) {
      return [];
    }
    if (isOutdated(record, stored)) {
      return [{ path: 'updatedAt', message: 'The record was edited after this export.' }];
    }
    writes.push({ resource, before: stored, after: record });
    return checkRecord(resource, record, catalog, stored);
  }

  const problems = inputs.flatMap((input, index) =>
    planRecord(input).map(({ path, message }) => ({
      path: `${resource.name}.${index}${path && '.'}${path}`,
      message,
    })),
  );
  return { writes, problems };
}

function formatRecordKey({ resource, after }: RecordWrite): string {
  return `${resource.name}/${after!.id}`;
}

@Injectable()
export class TransferService {
  constructor(
    private readonly resources: ContentResources,
    private readonly repository: RecordsRepository,
    private readonly writer: RecordWriter,
    private readonly catalogs: CatalogService,
  ) {}

  exportRecords(): Promise<Record<string, ContentRecord[]>> {
    return this.repository.runExclusively(async transaction => {
      const file: Record<string, ContentRecord[]> = {};
      for (const resource of Object.values(this.resources.byName)) {
        file[resource.name] = await this.repository.list(resource, undefined, transaction);
      }
      return file;
    });
  }

  /** Writes every record of `file` or, if one has a problem, none. It deletes nothing. */
  async importRecords(
    file: ImportFile,
    isDryRun: boolean,
    editorId: string,
  ): Promise<ImportReport> {
    const catalog = await this.catalogs.getCatalog();

    return this.repository.runExclusively(async transaction => {
      const plans = [];
      for (const resource of Object.values(this.resources.byName)) {
        const storedRecords = await this.repository.list(resource, undefined, transaction);
        plans.push(planImport(resource, file[resource.name] ?? [], storedRecords, catalog));
      }
      const problems = plans.flatMap(plan => plan.problems);
      if (problems.length > 0) {
        throw createValidationError(problems);
      }

      const writes = plans.flatMap(plan => plan.writes);
      if (!isDryRun) {
        for (const write of writes) {
          await this.writer.write(write, { editorId, source: 'import' }, transaction);
        }
      }
      return {
        created: writes.filter(write => !write.before).map(formatRecordKey),
        updated: writes.filter(write => write.before).map(formatRecordKey),
        unchangedCount: Object.values(file).flat().length - writes.length,
      };
    });
  }
}
