import { Module } from '@nestjs/common';
import { AccountController } from './account.controller.ts';
import { AccountRepository } from './account.repository.ts';

@Module({ controllers: [AccountController], providers: [AccountRepository] })
export class AccountModule {}
