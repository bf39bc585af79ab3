import {
  hasRequestBody,
  splitRouteInput,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@bunkbell/core/common/route';
import type { UploadedFile } from '@bunkbell/server/platform/area';
import type { FastifyInstance } from 'fastify';

function stringifyFields(fields: Record<string, unknown>): [string, string][] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
}

function createFormData(fields: Record<string, unknown>, file: UploadedFile): FormData {
  const form = new FormData();
  for (const [name, value] of stringifyFields(fields)) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(file.bytes)]), file.fileName);
  return form;
}

/** Calls the server's routes in-process, as the holder of `token`. */
export function createApiCaller(http: FastifyInstance, token?: string) {
  /** Resolves to the response, whatever its status. */
  async function request<R extends Route>(route: R, input: RouteInput<R>, file?: UploadedFile) {
    const { path, fields } = splitRouteInput(route, input);
    const response = await http.inject({
      method: route.method,
      url: path,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      ...(hasRequestBody(route)
        ? { payload: file ? createFormData(fields, file) : fields }
        : { query: Object.fromEntries(stringifyFields(fields)) }),
    });
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      bytes: response.rawPayload,
      body: isJson ? response.json<unknown>() : undefined,
    };
  }

  /** Resolves to the JSON body, and rejects unless the status is 200. */
  async function call<R extends Route>(route: R, input: RouteInput<R>, file?: UploadedFile): Promise<RouteOutput<R>> {
    const { status, body } = await request(route, input, file);
    if (status !== 200)
      throw new Error(`${route.method} ${route.path} responded with ${status}: ${JSON.stringify(body)}`);
    return body as RouteOutput<R>;
  }

  return { token, request, call };
}

export type ApiCaller = ReturnType<typeof createApiCaller>;
