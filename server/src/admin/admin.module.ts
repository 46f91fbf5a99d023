import { Module } from '@nestjs/common';
import { BossesModule } from '../bosses/bosses.module.ts';
import { CatalogModule } from '../catalog/catalog.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { GuidesModule } from '../guides/guides.module.ts';
import { ChangesController } from './changes.controller.ts';
import { ChangesRepository } from './changes.repository.ts';
import { ChangesService } from './changes.service.ts';
import { ContentResources } from './content-resources.ts';
import { CountersController } from './counters.controller.ts';
import { RecordWriter } from './record-writer.ts';
import { RecordsController } from './records.controller.ts';
import { RecordsRepository } from './records.repository.ts';
import { RecordsService } from './records.service.ts';
import { TransferController } from './transfer.controller.ts';
import { TransferService } from './transfer.service.ts';

@Module({
  imports: [BossesModule, CatalogModule, EventsModule, GuidesModule],
  controllers: [ChangesController, CountersController, RecordsController, TransferController],
  providers: [
    ChangesRepository,
    ChangesService,
    ContentResources,
    RecordsRepository,
    RecordsService,
    RecordWriter,
    TransferService,
  ],
})
export class AdminModule {}
