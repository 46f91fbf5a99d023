import type { LoggerService } from '@nestjs/common';
import type { FastifyBaseLogger } from 'fastify';

/** Sends the messages of NestJS loggers to Fastify's pino logger, so that every line is JSON. */
export function createNestLogger(logger: FastifyBaseLogger): LoggerService {
  return {
    log: (message, ...context) => logger.info({ context }, String(message)),
    warn: (message, ...context) => logger.warn({ context }, String(message)),
    error: (message, ...context) => logger.error({ context }, String(message)),
  };
}
