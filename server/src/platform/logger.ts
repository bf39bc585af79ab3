import type { FastifyReply, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    // The query string can hold an invite token or a searched name.
    req: (request: FastifyRequest) => ({
      method: request.method,
      path: request.url.split('?')[0],
      address: request.ip,
    }),
    // A database error's other fields quote the row, which can hold medical text.
    err: (error: Error & { code?: string }) => ({
      type: error.name,
      code: error.code,
      message: error.message,
      stack: error.stack,
    }),
  };
  return pino({ level, serializers }, destination);
}

/** One line per request, in place of Fastify's two. */
export function logCompletedRequest(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info({ req: request, status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) }, 'request');
  done();
}
