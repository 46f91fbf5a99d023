import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.ts';
import { BossesController } from './bosses.controller.ts';
import { BossesRepository } from './bosses.repository.ts';
import { BossesService } from './bosses.service.ts';
import { CounterRanker } from './counter-ranker.ts';

@Module({
  imports: [CatalogModule],
  controllers: [BossesController],
  providers: [BossesRepository, BossesService, CounterRanker],
  exports: [BossesRepository, BossesService, CounterRanker],
})
export class BossesModule {}
