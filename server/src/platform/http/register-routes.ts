import { TEAM_ROLES } from '@bunkbell/core/accounts/roles';
import type { Route } from '@bunkbell/core/common/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticateToken } from '../access/authenticate';
import { assertReferencesDeclared, authoriseReferences, authoriseRoles } from '../access/authorise';
import { mergeAreaSection, type Area } from '../area';
import type { ActorContext, Context, RequestContext } from '../context';
import { publishEvent } from '../realtime/publish';
import { getCompiledSchema } from './compiled-schemas';
import { readRawInput } from './read-input';
import { sendOutput } from './send-output';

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
          const input = getCompiledSchema(route.input).parse(fields);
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
