import type { ErrorBody } from './schema.generated';

/** `unreachable` covers no connection, a timeout and a reply that is not from the Dexday API. */
export type ApiErrorCode = ErrorBody['code'] | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: Pick<ErrorBody, 'fields' | 'retryAfterSeconds'> = {},
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** Whether the same request can succeed later. Screens show "Needs connection" for these. */
export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'unreachable' || code === 'unavailable';
}
