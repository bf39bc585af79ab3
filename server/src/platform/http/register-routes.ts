import { TEAM_ROLES } from '@bunkbell/core/accounts/roles';
import type { Route } from '@bunkbell/core/common/route';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticateToken } from '../access/authenticate';
import { assertReferencesDeclared, authoriseReferences, authoriseRoles } from '../access/authorise';
import { mergeAreaSection, type Area, type FileDownload } from '../area';
import type { ActorContext, Context, RequestContext } from '../context';
import { publishEvent } from '../realtime/publish';
import { readRawInput } from './read-input';

type AnyRequestContext = RequestContext | ActorContext;
type AnyHandler = (context: AnyRequestContext, input: object) => Promise<unknown>;

async function createRequestContext(
  context: Context,
  request: FastifyRequest,
  route: Route,
): Promise<AnyRequestContext> {
  const requestContext = { ...context, log: request.log, clientAddress: request.ip };
  if (route.access === 'public') return requestContext;
  const actor = await authenticateToken(context, request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1]);
  return { ...requestContext, actor, scope: authoriseRoles(actor, route.access) };
}

function sendOutput(reply: FastifyReply, route: Route, result: unknown): FastifyReply {
  if (route.output === 'file') {
    const { fileName, contentType, bytes } = result as FileDownload;
    return reply.type(contentType).header('content-disposition', contentDisposition(fileName)).send(bytes);
  }
  // Parsing drops every field that the contract does not name, so a wide query cannot leak one.
  const output = route.output.safeParse(result);
  if (!output.success)
    throw new Error(`Output of ${route.method} ${route.path} violates its schema: ${output.error.message}`);
  return reply.send(output.data);
}

function publishChangeEvent(context: ActorContext): void {
  const { orgId, userId } = context.actor;
  publishEvent(context, { orgId, roles: TEAM_ROLES }, { type: 'data.changed' });
  if (context.scope === 'family') publishEvent(context, { orgId, userIds: [userId] }, { type: 'data.changed' });
}

/** Registers every route. A request passes authentication, roles, references and validation, in that order. */
export function registerRoutes(http: FastifyInstance, context: Context, areas: Area[]): void {
  const resources = mergeAreaSection(areas, 'resources');
  http.decorateRequest('requestContext', null);

  for (const area of areas) {
    for (const [routeName, route] of Object.entries(area.routes)) {
      assertReferencesDeclared(route, resources);
      const handleRoute = area.handlers[routeName] as AnyHandler;
      http.route({
        method: route.method,
        url: route.path,
        // Runs before the body is read, so that an unauthorised upload is refused without buffering it.
        onRequest: async (request) => {
          request.setDecorator('requestContext', await createRequestContext(context, request, route));
        },
        handler: async (request, reply) => {
          const requestContext = request.getDecorator<AnyRequestContext>('requestContext');
          const { fields, file } = await readRawInput(request, route);
          if ('actor' in requestContext) await authoriseReferences(requestContext, route, fields, resources);
          const input = route.input.parse(fields);
          const result = await handleRoute(requestContext, file ? { ...input, file } : input);
          if ('actor' in requestContext && route.method !== 'GET' && !route.skipsChangeEvent) {
            publishChangeEvent(requestContext);
          }
          return sendOutput(reply, route, result);
        },
      });
    }
  }
}
