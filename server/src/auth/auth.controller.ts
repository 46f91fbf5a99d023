import { Body, Controller, Ip, Post, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Returns, ReturnsNoContent } from '../http/returns.decorator.ts';
import { Public } from './auth.decorators.ts';
import {
  type CodeRequest,
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
  type Session,
  sessionSchema,
} from './auth.schemas.ts';
import { readBearerToken } from './session-token.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('request')
  @Public()
  @ReturnsNoContent()
  requestCode(
    @Body({ schema: codeRequestSchema }) request: CodeRequest,
    @Ip() address: string,
  ): Promise<void> {
    return this.signIn.sendCode(request, address);
  }

  @Post('verify')
  @Public()
  @Returns(sessionSchema)
  async verifyCode(
    @Body({ schema: codeVerificationSchema }) verification: CodeVerification,
    @Ip() address: string,
  ): Promise<Session> {
    return { token: await this.signIn.verifyCode(verification, address) };
  }

  @Post('sign-out')
  @ReturnsNoContent()
  signOut(@Req() request: FastifyRequest): Promise<void> {
    return this.sessions.revokeSession(readBearerToken(request)!);
  }
}
