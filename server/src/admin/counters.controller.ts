import { Body, Controller, Post } from '@nestjs/common';
import type { BossDefinition } from '../../../domain/src/index.ts';
import { EditorsOnly } from '../auth/auth.decorators.ts';
import { CounterRanker, type Ranking } from '../bosses/counter-ranker.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import { Returns } from '../http/returns.decorator.ts';
import { bossDefinitionSchema, rankingSchema } from './admin.schemas.ts';

@Controller('admin/counters')
@EditorsOnly()
export class CountersController {
  constructor(
    private readonly ranker: CounterRanker,
    private readonly catalogs: CatalogService,
  ) {}

  /** An editor verifies the list by saving its fingerprint as the boss's `verifiedFingerprint`. */
  @Post()
  @Returns(rankingSchema)
  async rankCounters(
    @Body({ schema: bossDefinitionSchema }) boss: BossDefinition,
  ): Promise<Ranking> {
    return this.ranker.getRanking(await this.catalogs.getCatalog(), boss);
  }
}
