import { errorBodySchema, getPathParameterNames, hasRequestBody, type Route } from '@bunkbell/core/common/route';
import { omit } from 'es-toolkit';
import * as z from 'zod';
import type { Area } from '../platform/area';

const BINARY_SCHEMA = { type: 'string', contentMediaType: 'application/octet-stream' };

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const jsonSchema = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    // zod spells out each standard format as a long pattern as well.
    override: ({ jsonSchema: node }) => void (node.format && delete node.pattern),
  });
  delete jsonSchema.$schema;
  return jsonSchema;
}

function describeRequest(route: Route) {
  const pathNames = getPathParameterNames(route);
  const { properties = {}, required = [] } = toJsonSchema(route.input, 'input');
  const parameters = (hasRequestBody(route) ? pathNames : Object.keys(properties)).map((name) => ({
    name,
    in: pathNames.includes(name) ? 'path' : 'query',
    required: required.includes(name),
    schema: properties[name],
  }));
  if (!hasRequestBody(route)) return { parameters };

  const schema = {
    type: 'object',
    properties: { ...omit(properties, pathNames), ...(route.upload && { file: BINARY_SCHEMA }) },
    required: [...required.filter((name) => !pathNames.includes(name)), ...(route.upload ? ['file'] : [])],
  };
  return {
    parameters,
    requestBody: { content: { [route.upload ? 'multipart/form-data' : 'application/json']: { schema } } },
  };
}

function describeOperation(operationId: string, route: Route) {
  const content =
    route.output === 'file'
      ? { '*/*': { schema: BINARY_SCHEMA } }
      : { 'application/json': { schema: toJsonSchema(route.output, 'output') } };
  return {
    operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : route.access.map((role) => ({ bearerToken: [role] })),
    ...describeRequest(route),
    responses: { 200: { description: 'Success', content }, default: { $ref: '#/components/responses/error' } },
  };
}

export function buildOpenApiDocument(areas: Area[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const [routeName, route] of areas.flatMap((area) => Object.entries(area.routes))) {
    const pathItem = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    pathItem[route.method.toLowerCase()] = describeOperation(routeName, route);
  }
  const errorContent = { 'application/json': { schema: toJsonSchema(errorBodySchema, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Bunkbell', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: { error: { description: 'A refusal or failure, with a message fit to show', content: errorContent } },
    },
  };
}
