import { Body, Controller, Post } from '@nestjs/common';
import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { ReturnsNoContent } from '../http/returns.decorator.ts';
import { type PurchaseProof, purchaseProofSchema } from './purchases.schemas.ts';
import { PurchasesService } from './purchases.service.ts';

@Controller('purchases')
export class PurchasesController {
  constructor(private readonly service: PurchasesService) {}

  @Post()
  @ReturnsNoContent()
  redeemPurchase(
    @CurrentUser() user: SessionUser,
    @Body({ schema: purchaseProofSchema }) proof: PurchaseProof,
  ): Promise<void> {
    return this.service.redeemPurchase(user.id, proof);
  }
}
