import { LIMITS } from '@bunkbell/core/common/limits';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { AREAS } from './areas';
import type { Context } from './platform/context';
import { registerErrorReplies } from './platform/http/error-replies';
import { registerRoutes } from './platform/http/register-routes';
import { registerSecurityHeaders } from './platform/http/security-headers';
import { registerWebApp } from './platform/http/web-app';
import { startWorker } from './platform/jobs/worker';
import { logCompletedRequest } from './platform/logger';
import { openContext, type ContextOptions } from './platform/open-context';
import { startEventListener } from './platform/realtime/event-listener';
import { SocketRegistry } from './platform/realtime/socket-registry';
import { registerSocketRoute } from './platform/realtime/socket-route';

const COMPRESSION_THRESHOLD_BYTES = 8192;

export interface ServerOptions extends ContextOptions {
  /** The exported web app, served at `/app`. */
  webAppDirectory?: string;
  /** Addresses or CIDR ranges of proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string[];
  /** False leaves queued jobs and sweeps for the caller to run. */
  runsWorker: boolean;
}

export interface Server {
  /** Not yet listening. Closing it releases everything else. */
  http: FastifyInstance;
  context: Context;
}

/** Many clients send the JSON content type on every request, a DELETE included. Fastify would refuse the empty body. */
function allowEmptyJsonBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parseJson(request, body || '{}', done);
  });
}

export async function buildServer(options: ServerOptions): Promise<Server> {
  const { context, closeContext } = await openContext(options);
  const sockets = new SocketRegistry();
  const http = fastify({
    loggerInstance: options.log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: options.trustedProxies ?? false,
    // TCP keep-alive reclaims the sockets of phones that vanished without closing them.
    http: { keepAlive: true, keepAliveInitialDelay: 30_000 },
  });

  allowEmptyJsonBodies(http);
  http.addHook('onResponse', logCompletedRequest);
  registerErrorReplies(http, AREAS);
  await registerSecurityHeaders(http, options.publicUrl);
  await http.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  await http.register(multipart);
  await http.register(websocket, { options: { maxPayload: LIMITS.socketFrameBytes } });
  registerRoutes(http, context, AREAS);
  registerSocketRoute(http, context, AREAS, sockets);
  if (options.webAppDirectory) await registerWebApp(http, options.webAppDirectory);

  const stopEventListener = await startEventListener(context.pool, sockets, options.log);
  const worker = options.runsWorker ? await startWorker(context, AREAS) : undefined;
  http.addHook('onClose', async () => {
    await worker?.stop();
    await stopEventListener();
    await closeContext();
  });
  return { http, context };
}
