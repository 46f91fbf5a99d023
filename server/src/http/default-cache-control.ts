import type { FastifyInstance } from 'fastify';

/** Without a policy, iOS writes a reply to its disk cache, where it outlasts signing out. */
export function disableCachingByDefault(fastify: FastifyInstance): void {
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    done();
  });
}
