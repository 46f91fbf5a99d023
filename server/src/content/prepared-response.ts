import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A JSON body that is serialized and compressed once and then sent to many clients. */
export interface PreparedResponse {
  entityTag: string;
  body: Buffer;
  gzipBody: Buffer;
}

export function prepareResponse(value: unknown, version?: string): PreparedResponse {
  const body = Buffer.from(JSON.stringify(value));
  const tag = version ?? createHash('sha256').update(body).digest('base64url');
  return { entityTag: `W/"${tag}"`, body, gzipBody: gzipSync(body) };
}

export function sendPreparedResponse(reply: FastifyReply, response: PreparedResponse): void {
  const { headers } = reply.request;
  reply.headers({ etag: response.entityTag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(response.entityTag)) {
    reply.status(304).send();
    return;
  }
  reply.type('application/json; charset=utf-8');
  if (headers['accept-encoding']?.includes('gzip')) {
    reply.header('content-encoding', 'gzip').send(response.gzipBody);
  } else {
    reply.send(response.body);
  }
}
