import { type DynamicModule, Module, StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountModule } from './account/account.module.ts';
import { type Adapters, createAdapterProviders } from './adapters.ts';
import { AdminModule } from './admin/admin.module.ts';
import { ArtworkModule } from './artwork/artwork.module.ts';
import { AssistantModule } from './assistant/assistant.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BossesModule } from './bosses/bosses.module.ts';
import { CatalogModule } from './catalog/catalog.module.ts';
import { CONFIG, type Config } from './config/config.ts';
import { ContentCache } from './content/content-cache.ts';
import { CreaturesModule } from './creatures/creatures.module.ts';
import { Database } from './database/database.ts';
import { EventsModule } from './events/events.module.ts';
import { GuidesModule } from './guides/guides.module.ts';
import { HealthController } from './health/health.controller.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { createValidationPipe } from './http/validation.pipe.ts';
import { PurchasesModule } from './purchases/purchases.module.ts';
import { QueueModule } from './queue/queue.module.ts';
import { RoomsModule } from './rooms/rooms.module.ts';
import { MediaModule } from './media/media.module.ts';
import { ShareModule } from './share/share.module.ts';

@Module({
  // prettier-ignore
  imports: [
    ScheduleModule.forRoot(),
    AccountModule,
    AdminModule,
    ArtworkModule,
    AssistantModule,
    AuthModule,
    BossesModule,
    CatalogModule,
    CreaturesModule,
    EventsModule,
    PurchasesModule,
    QueueModule,
    RoomsModule,
    MediaModule,
    ShareModule,
    GuidesModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_PIPE, useFactory: createValidationPipe },
  ],
})
export class AppModule {
  static register(config: Config, adapters: Adapters): DynamicModule {
    const providers = [
      { provide: CONFIG, useValue: config },
      ...createAdapterProviders(adapters),
      ContentCache,
      Database,
    ];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
