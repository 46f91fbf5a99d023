import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyReply } from 'fastify';
import type { Adapters } from './adapters.ts';
import { AppModule } from './app.module.ts';
import type { Config } from './config/config.ts';
import { acceptEmptyBodies } from './http/accept-empty-bodies.ts';
import { disableCachingByDefault } from './http/default-cache-control.ts';
import { drainConnectionsOnClose } from './http/drain-connections.ts';
import { sendError } from './http/error.filter.ts';
import { createNestLogger } from './http/logger.ts';
import { registerStaticFiles } from './http/static-files.ts';

const MAX_MULTIPART_PART_COUNT = 4;

export async function createApp(
  config: Config,
  adapters: Adapters,
): Promise<NestFastifyApplication> {
  const httpAdapter = new FastifyAdapter({
    // Fastify logs the method, URL and status of a request, never its headers or body.
    logger: { level: config.LOG_LEVEL },
    bodyLimit: config.MAX_BODY_BYTES,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply, error),
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(config, adapters),
    httpAdapter,
    {
      logger: createNestLogger(httpAdapter.getInstance().log),
      abortOnError: false,
    },
  );
  acceptEmptyBodies(httpAdapter.getInstance());
  drainConnectionsOnClose(httpAdapter.getInstance());
  disableCachingByDefault(httpAdapter.getInstance());
  await app.register(helmet);
  await app.register(multipart, {
    limits: { fileSize: config.MAX_MEDIA_BYTES, files: 1, parts: MAX_MULTIPART_PART_COUNT },
  });
  await registerStaticFiles(app);
  return app;
}
