import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

/** Relative to server/, whose layout `npm run build` repeats in dist/server/. */
const DIRECTORIES_BY_PREFIX = { '/static': 'public', '/admin': 'admin/dist' };

export async function registerStaticFiles(app: NestFastifyApplication): Promise<void> {
  for (const [prefix, directory] of Object.entries(DIRECTORIES_BY_PREFIX)) {
    await app.register(fastifyStatic, {
      prefix,
      root: fileURLToPath(new URL(`../../${directory}`, import.meta.url)),
      redirect: true,
      decorateReply: false,
      // In development, admin/dist is written after the server has started.
      suppressWarning: true,
    });
  }
}
