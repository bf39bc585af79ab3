import type { Route } from '@bunkbell/core/common/route';
import { negotiate } from '@fastify/accept-negotiator';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type * as z from 'zod';
import type { FileDownload } from '../area';
import { getCompiledSchema } from './compiled-schemas';
import { completeGzip, completeJson, encodeField, type EncodedField } from './shared-field';

const encodedFieldsByValue = new WeakMap<object, EncodedField>();

/** Parsing drops every field that the contract does not name, so a wide query cannot leak one. */
function parseOutput<Schema extends z.ZodType>(route: Route, schema: Schema, value: unknown): z.output<Schema> {
  const output = getCompiledSchema(schema).safeParse(value);
  if (!output.success)
    throw new Error(`Output of ${route.method} ${route.path} violates its schema: ${output.error.message}`);
  return output.data;
}

async function sendSharedOutput(reply: FastifyReply, route: Route, fieldName: string, result: unknown) {
  const schema = route.output as z.ZodObject<Record<string, z.ZodType>>;
  const { [fieldName]: sharedValue, ...otherValues } = result as Record<string, object | undefined>;
  const otherFields = parseOutput(route, schema, otherValues);
  const fieldSchema = schema.shape[fieldName];
  if (!sharedValue || !fieldSchema) return reply.send(otherFields);

  const field =
    encodedFieldsByValue.get(sharedValue) ?? encodeField(fieldName, parseOutput(route, fieldSchema, sharedValue));
  encodedFieldsByValue.set(sharedValue, field);
  const acceptsGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
  const body = acceptsGzip ? await completeGzip(field, otherFields) : completeJson(field, otherFields);
  if (acceptsGzip) reply.header('content-encoding', 'gzip');
  return reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding').send(body);
}

export async function sendOutput(reply: FastifyReply, route: Route, result: unknown): Promise<FastifyReply> {
  if (route.output === 'file') {
    const { fileName, contentType, bytes } = result as FileDownload;
    return reply.type(contentType).header('content-disposition', contentDisposition(fileName)).send(bytes);
  }
  if (route.sharedField) return sendSharedOutput(reply, route, route.sharedField, result);
  return reply.send(parseOutput(route, route.output, result));
}
