import {hash} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import type {FastifyReply} from 'fastify';

/** An answer that is the same for everyone, ready to send. */
export interface PackedList {
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

export async function packList(list: unknown[]): Promise<PackedList> {
  const plain = Buffer.from(JSON.stringify(list));
  const etag = `W/"${hash('sha1', plain, 'base64url')}"`;
  return {etag, plain, gzipped: await promisify(gzip)(plain)};
}

/** A phone that already has the list downloads nothing. */
export function sendList(reply: FastifyReply, list: PackedList): void {
  const {headers} = reply.request;
  reply.headers({
    etag: list.etag,
    vary: 'accept-encoding',
    'cache-control': 'no-cache',
  });
  if (headers['if-none-match'] === list.etag) {
    reply.status(304).send();
    return;
  }
  reply.type('application/json; charset=utf-8');
  if (headers['accept-encoding']?.includes('gzip')) {
    reply.header('content-encoding', 'gzip').send(list.gzipped);
  } else {
    reply.send(list.plain);
  }
}
