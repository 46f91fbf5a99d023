import { Module } from '@nestjs/common';
import { RateLimitModule } from '../rate-limit/rate-limit.module.ts';
import { PurchasesController } from './purchases.controller.ts';
import { PurchasesRepository } from './purchases.repository.ts';
import { PurchasesService } from './purchases.service.ts';
import { StoreGateway } from './store-gateway.ts';

@Module({
  imports: [RateLimitModule],
  controllers: [PurchasesController],
  providers: [PurchasesRepository, PurchasesService, StoreGateway],
})
export class PurchasesModule {}
