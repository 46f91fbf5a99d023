import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { SessionUser } from './sessions.repository.ts';

export const ACCESS_LEVEL = Symbol('ACCESS_LEVEL');
export type AccessLevel = 'public' | 'optional' | 'user' | 'editor';
export type AuthenticatedRequest = FastifyRequest & { user?: SessionUser };

/** The route ignores the token. Routes without an access decorator require one. */
export function Public(): MethodDecorator {
  return applyDecorators(SetMetadata(ACCESS_LEVEL, 'public'), ApiOperation({ security: [] }));
}

/** The route works without a token. A token that is sent must be valid. */
export function OptionalUser(): MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_LEVEL, 'optional'),
    ApiOperation({ security: [{}, { bearer: [] }] }),
  );
}

export function EditorsOnly(): MethodDecorator & ClassDecorator {
  return SetMetadata(ACCESS_LEVEL, 'editor');
}

/** Injects the `SessionUser`, which is undefined only on an `OptionalUser` route. */
export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
