import { Module } from '@nestjs/common';
import { BossesModule } from '../bosses/bosses.module.ts';
import { CatalogModule } from '../catalog/catalog.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { GuidesModule } from '../guides/guides.module.ts';
import { AssistantController } from './assistant.controller.ts';
import { AssistantService } from './assistant.service.ts';
import { QuotaRepository } from './quota.repository.ts';
import { QuotaService } from './quota.service.ts';

@Module({
  imports: [BossesModule, CatalogModule, EventsModule, GuidesModule],
  controllers: [AssistantController],
  providers: [AssistantService, QuotaRepository, QuotaService],
})
export class AssistantModule {}
