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
    setHeaders(reply, filePath) {
      reply.header('cache-control', CONTENT_HASH.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  // The service worker's scope ends in a slash.
  for (const url of ['/', '/app']) http.get(url, (_request, reply) => reply.redirect('/app/'));
  // The build has already compressed the files.
  http.get<{ Params: { '*': string } }>('/app/*', { compress: false }, ({ params }, reply) =>
    reply.sendFile(path.extname(params['*']) ? params['*'] : 'index.html'),
  );
}
