import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import pg from 'pg';
import { ApiError, type ErrorBody } from './api-error.ts';
import { ERROR_STATUSES, type ErrorCode } from './error-codes.ts';

const SQL_DATA_EXCEPTION = /^22/;
const SQL_CONNECTION_FAILURE = /^(08|53|57P)/;
const CONNECTION_FAILURE_MESSAGE =
  /ECONNREFUSED|ECONNRESET|Connection terminated|timeout exceeded when trying to connect/;

const CODES_BY_CLIENT_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertToApiError(error: Error & { statusCode?: number; code?: string }): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const status = error instanceof HttpException ? error.getStatus() : (error.statusCode ?? 500);
  if (status < 500) {
    return new ApiError(CODES_BY_CLIENT_STATUS[status] ?? 'invalid_request', error.message);
  }
  const sqlState = error instanceof pg.DatabaseError ? (error.code ?? '') : '';
  if (SQL_DATA_EXCEPTION.test(sqlState)) {
    return new ApiError('invalid_request', 'A value cannot be stored, such as a NUL character.');
  }
  if (
    SQL_CONNECTION_FAILURE.test(sqlState) ||
    CONNECTION_FAILURE_MESSAGE.test(`${error.code} ${error.message}`)
  ) {
    return new ApiError('unavailable', 'The database is unavailable.');
  }
  return new ApiError('internal_error', 'Internal server error.');
}

export function sendError(reply: FastifyReply, thrown: unknown): void {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  const { code, message, details } = convertToApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    // Only the stack is logged, because the other fields of a pg error can hold row values.
    reply.log.error({ stack: error.stack }, 'request failed');
  }
  if (details.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply
    .status(status)
    .type('application/json')
    .send({ code, message, ...details } satisfies ErrorBody);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse(), thrown);
  }
}
