import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import path from 'node:path';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported web app at `/app`. A path without a file extension is a screen, and gets `index.html`. */
export async function registerWebApp(http: FastifyInstance, webAppDirectory: string): Promise<void> {
  await http.register(fastifyStatic, {
    root: webAppDirectory,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  http.get('/', (_request, reply) => reply.redirect('/app/'));
  http.get('/app', (_request, reply) => reply.header('cache-control', 'no-cache').sendFile('index.html'));
  http.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const filePath = path.extname(request.params['*']) ? request.params['*'] : 'index.html';
    const cacheControl = CONTENT_HASH.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', cacheControl).sendFile(filePath);
  });
}
