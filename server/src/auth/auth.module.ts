import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { Mailer } from '../mail/mailer.ts';
import { RateLimitModule } from '../rate-limit/rate-limit.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthGuard } from './auth.guard.ts';
import { SessionsRepository } from './sessions.repository.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInRepository } from './sign-in.repository.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  imports: [RateLimitModule],
  controllers: [AuthController],
  providers: [
    Mailer,
    SessionsRepository,
    SessionsService,
    SignInRepository,
    SignInService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [SessionsService],
})
export class AuthModule {}
