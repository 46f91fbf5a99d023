import { Controller, Delete, Get } from '@nestjs/common';
import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { ApiError } from '../http/api-error.ts';
import { Returns, ReturnsNoContent } from '../http/returns.decorator.ts';
import { AccountRepository } from './account.repository.ts';
import { type Account, accountSchema } from './account.schemas.ts';

@Controller('account')
export class AccountController {
  constructor(private readonly repository: AccountRepository) {}

  @Get()
  @Returns(accountSchema)
  async getAccount(@CurrentUser() user: SessionUser): Promise<Account> {
    const account = await this.repository.find(user.id);
    if (!account) {
      throw new ApiError('unauthorized', 'The account has been deleted.');
    }
    return account;
  }

  @Delete()
  @ReturnsNoContent()
  deleteAccount(@CurrentUser() user: SessionUser): Promise<void> {
    return this.repository.delete(user.id);
  }
}
