import {extname} from 'node:path';
import {fileURLToPath} from 'node:url';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

const BUILT_CONSOLE = fileURLToPath(
  new URL('../../../console/dist', import.meta.url),
);

// Photos and receipts need the session's token, so they are fetched into blobs.
const POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "frame-src 'self' blob:",
  "worker-src 'self' blob:",
  'object-src blob:',
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

/** Serves the staff console. A path without an extension is one of its own routes. */
export async function consolePages(fastify: FastifyInstance): Promise<void> {
  await fastify.register(fastifyStatic, {
    root: BUILT_CONSOLE,
    serve: false,
    cacheControl: false,
    suppressWarning: true,
  });
  fastify.get('/console', (_request, reply) => reply.redirect('/console/'));
  fastify.get<{Params: {'*': string}}>('/console/*', ({params}, reply) => {
    const file = extname(params['*']) ? params['*'] : 'index.html';
    // Vite names each asset after its content.
    const caching = file.startsWith('assets/')
      ? 'public, max-age=31536000, immutable'
      : 'no-cache';
    return reply
      .headers({'cache-control': caching, 'content-security-policy': POLICY})
      .sendFile(file);
  });
}
