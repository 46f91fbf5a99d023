import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../http/api-error.ts';
import { ACCESS_LEVEL, type AccessLevel, type AuthenticatedRequest } from './auth.decorators.ts';
import { readBearerToken } from './session-token.ts';
import { SessionsService } from './sessions.service.ts';

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const accessLevel =
      this.reflector.getAllAndOverride<AccessLevel>(ACCESS_LEVEL, targets) ?? 'user';
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = readBearerToken(request);
    if (accessLevel === 'public' || (accessLevel === 'optional' && token === undefined)) {
      return true;
    }

    request.user = token === undefined ? undefined : await this.sessions.findUser(token);
    if (!request.user) {
      throw new ApiError('unauthorized', 'The bearer token is missing, revoked or expired.');
    }
    if (accessLevel === 'editor' && !request.user.isEditor) {
      throw new ApiError('forbidden', 'This route requires the editor role.');
    }
    return true;
  }
}
