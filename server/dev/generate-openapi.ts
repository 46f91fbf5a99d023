import { writeFileSync } from 'node:fs';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.ts';
import { parseConfig } from '../src/config/config.ts';
import { errorBodySchema } from '../src/http/api-error.ts';
import { readDevelopmentEnvironment } from './environment.ts';
import { createDevelopmentAdapters } from './start-server.ts';

// Preview mode instantiates no provider, so no database is needed.
const rootModule = AppModule.register(
  parseConfig(readDevelopmentEnvironment()),
  createDevelopmentAdapters(),
);
const app = await NestFactory.create(rootModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});
const description = new DocumentBuilder()
  .setTitle('Dexday API')
  .setVersion('1')
  .setOpenAPIVersion('3.1.0')
  .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .addGlobalResponse({ status: 'default', description: 'Error', standardSchema: errorBodySchema })
  .build();
const document = SwaggerModule.createDocument(app, description);
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
