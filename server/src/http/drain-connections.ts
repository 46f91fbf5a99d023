import type { FastifyInstance } from 'fastify';

/**
 * On close, Node ends only the connections that are idle at that moment. Without this hook, one
 * with a request in progress would delay the exit until its keep-alive timeout.
 */
export function drainConnectionsOnClose(fastify: FastifyInstance): void {
  let isClosing = false;
  fastify.addHook('preClose', done => {
    isClosing = true;
    done();
  });
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}
