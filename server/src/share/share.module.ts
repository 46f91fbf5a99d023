import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { AssociationController } from './association.controller.ts';
import { ShareController } from './share.controller.ts';

@Module({
  imports: [CatalogModule, EventsModule],
  controllers: [AssociationController, ShareController],
})
export class ShareModule {}
