import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.ts';
import { GuidesController } from './guides.controller.ts';
import { GuidesRepository } from './guides.repository.ts';
import { GuidesService } from './guides.service.ts';

@Module({
  imports: [CatalogModule],
  controllers: [GuidesController],
  providers: [GuidesRepository, GuidesService],
  exports: [GuidesRepository, GuidesService],
})
export class GuidesModule {}
