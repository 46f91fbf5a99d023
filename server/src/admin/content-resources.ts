import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import type { Catalog } from '../../../domain/src/index.ts';
import { BossesRepository } from '../bosses/bosses.repository.ts';
import { CatalogRepository } from '../catalog/catalog.repository.ts';
import type { Queryable } from '../database/database.ts';
import { EventsRepository } from '../events/events.repository.ts';
import { GuidesRepository } from '../guides/guides.repository.ts';
import {
  adminBossSchema,
  adminEventSchema,
  adminGuideSchema,
  adminReleaseSchema,
  type ResourceName,
} from './admin.schemas.ts';
import type { ContentRecord, FieldProblem } from './content-record.ts';
import { checkBoss, checkEvent, checkRelease } from './record-rules.ts';

type Stamped<Fields> = Fields & { isSample: boolean; updatedAt: string };

/** Everything that differs between the tables that editors maintain. */
export interface ContentResource<Fields extends ContentRecord = ContentRecord> {
  name: ResourceName;
  tableName: string;
  /** The SQL expression of the time at which a record ends, which is null if it has no end. */
  endExpression: string;
  schema: z.ZodType<Fields>;
  check?(record: Fields, catalog: Catalog, stored: Fields | null): FieldProblem[];
  upsert(record: Stamped<Fields>, transaction: Queryable): Promise<void>;
}

/** Checks a definition against the type of its own schema, and then erases that type. */
function defineResource<Fields extends ContentRecord>(
  resource: ContentResource<Fields>,
): ContentResource {
  return resource;
}

@Injectable()
export class ContentResources {
  readonly byName: Record<ResourceName, ContentResource>;

  constructor(
    events: EventsRepository,
    bosses: BossesRepository,
    guides: GuidesRepository,
    catalog: CatalogRepository,
  ) {
    this.byName = {
      events: defineResource({
        name: 'events',
        tableName: 'events',
        endExpression: 'end_utc',
        schema: adminEventSchema,
        check: checkEvent,
        upsert: (event, transaction) =>
          events.upsert([{ previousSchedule: null, ...event }], transaction),
      }),
      bosses: defineResource({
        name: 'bosses',
        tableName: 'bosses',
        endExpression: 'active_to',
        schema: adminBossSchema,
        check: checkBoss,
        async upsert(boss, transaction) {
          await bosses.upsert([boss], transaction);
          await bosses.setVerifiedFingerprint(boss.id, boss.verifiedFingerprint, transaction);
        },
      }),
      guides: defineResource({
        name: 'guides',
        tableName: 'guides',
        endExpression: 'valid_to',
        schema: adminGuideSchema,
        upsert: (guide, transaction) => guides.upsert([guide], transaction),
      }),
      releases: defineResource({
        name: 'releases',
        tableName: 'form_releases',
        endExpression: 'NULL::timestamptz',
        schema: adminReleaseSchema,
        check: checkRelease,
        upsert: (release, transaction) => catalog.upsertRelease(release, transaction),
      }),
    };
  }
}
