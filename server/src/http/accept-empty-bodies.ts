import type { FastifyInstance } from 'fastify';

/**
 * Many clients send `content-type: application/json` with every request. Fastify would refuse one
 * that has no body, such as POST /rooms/:id/ready.
 */
export function acceptEmptyBodies(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    if ((headers['content-length'] ?? '0') === '0' && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    done();
  });
}
