import { Injectable } from '@nestjs/common';
import {
  type BossDefinition,
  canRankCounters,
  type Catalog,
  type CounterList,
  type CounterOptions,
  DAY_MS,
  getWorldwideInterval,
  limitCounters,
  listBossMoves,
  type RaidBoss,
} from '../../../domain/src/index.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import { Clock } from '../clock/clock.ts';
import { ContentCache } from '../content/content-cache.ts';
import { type PreparedResponse, prepareResponse } from '../content/prepared-response.ts';
import { ApiError } from '../http/api-error.ts';
import { type BossRow, BossesRepository } from './bosses.repository.ts';
import { bossSchema } from './bosses.schemas.ts';
import { CounterRanker, type Ranking } from './counter-ranker.ts';

/** What is derived from one version of the rows and the catalog. */
interface PublishedBosses {
  rows: BossRow[];
  catalog: Catalog;
  /** With their full counter lists. */
  bosses: RaidBoss[];
  responses: Map<string, PreparedResponse>;
}

function toCounterList(ranking: Ranking, verifiedFingerprint?: string | null): CounterList {
  const verified = ranking.fingerprint === verifiedFingerprint;
  return {
    counters: ranking.counters.map(counter => ({ ...counter, verified })),
    counterCount: ranking.counters.length,
  };
}

function validateBossMoves(catalog: Catalog, boss: BossDefinition, options: CounterOptions): void {
  const moves = canRankCounters(catalog, boss) ? listBossMoves(catalog, boss) : undefined;
  const selections = [
    { path: 'bossFast', moveId: options.bossFast, validMoves: moves?.fast },
    { path: 'bossCharged', moveId: options.bossCharged, validMoves: moves?.charged },
  ];
  const fields = selections
    .filter(({ moveId, validMoves }) => moveId && !validMoves?.some(move => move.id === moveId))
    .map(({ path, moveId }) => ({ path, message: `The boss cannot use the move "${moveId}".` }));
  if (fields.length > 0) {
    throw new ApiError('invalid_request', 'The request has invalid fields.', { fields });
  }
}

@Injectable()
export class BossesService {
  private readonly getRows: () => Promise<BossRow[]>;
  private published: PublishedBosses | undefined;

  constructor(
    repository: BossesRepository,
    private readonly ranker: CounterRanker,
    private readonly catalogs: CatalogService,
    private readonly clock: Clock,
    cache: ContentCache,
  ) {
    // A local end time passes in the last zone 12 hours after its UTC value.
    this.getRows = cache.createGetter(['bosses'], () =>
      repository.listPublished(new Date(clock.getNow().getTime() - DAY_MS)),
    );
  }

  /** Returns the published bosses that are current or upcoming in at least one time zone. */
  async listBosses(isSubscriber = false): Promise<RaidBoss[]> {
    const { bosses } = await this.getPublished();
    return this.excludeEnded(bosses).map(boss => limitCounters(boss, isSubscriber));
  }

  /** Returns `listBosses` as a prepared response. */
  async getResponse(isSubscriber: boolean): Promise<PreparedResponse> {
    const { bosses, responses } = await this.getPublished();
    const listedBosses = this.excludeEnded(bosses);
    // Bosses end in a fixed order, so the count identifies those that remain.
    const key = `${listedBosses.length}/${isSubscriber}`;
    if (!responses.has(key)) {
      const body = listedBosses.map(boss => limitCounters(boss, isSubscriber));
      responses.set(key, prepareResponse(body));
    }
    return responses.get(key)!;
  }

  /** Returns a current or upcoming boss, with the free counters. */
  async findBoss(id: string): Promise<RaidBoss | undefined> {
    return (await this.listBosses()).find(boss => boss.id === id);
  }

  /** Ranks the counters of any species. Only a published record, found by `id`, can be verified. */
  async getCounters(
    boss: BossDefinition & { id?: string },
    isSubscriber: boolean,
    options: CounterOptions = {},
  ): Promise<CounterList> {
    const { rows, catalog } = await this.getPublished();
    validateBossMoves(catalog, boss, options);
    const ranking = this.ranker.getRanking(catalog, boss, options);
    const verifiedFingerprint = rows.find(row => row.id === boss.id)?.verifiedFingerprint;
    return limitCounters(toCounterList(ranking, verifiedFingerprint), isSubscriber);
  }

  private excludeEnded(bosses: RaidBoss[]): RaidBoss[] {
    const nowMs = this.clock.getNow().getTime();
    return bosses.filter(boss => getWorldwideInterval(boss).endMs > nowMs);
  }

  private async getPublished(): Promise<PublishedBosses> {
    const [rows, catalog] = await Promise.all([this.getRows(), this.catalogs.getCatalog()]);
    if (this.published?.rows !== rows || this.published.catalog !== catalog) {
      const bosses = rows.map(row => {
        const ranking = this.ranker.getRanking(catalog, row);
        return bossSchema.parse({ ...row, ...toCounterList(ranking, row.verifiedFingerprint) });
      });
      this.published = { rows, catalog, bosses, responses: new Map() };
    }
    return this.published;
  }
}
