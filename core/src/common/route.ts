import * as z from 'zod';
import type { Role } from '../accounts/roles';

export type RouteAccess = 'public' | readonly Role[];

/** The contract of one HTTP route. The server, the app's client and the OpenAPI document derive from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: RouteAccess;
  /** All input as one object. Path parameters come from the path, the rest from the query (GET, DELETE) or the body. */
  input: z.ZodObject;
  /**
   * The resource kind that each id in `input` names. The server verifies that the caller may reach each one before
   * the handler runs. Every path parameter and every `…Id` or `…Ids` field must be listed; `null` leaves that field's
   * check to the handler.
   */
  references?: Readonly<Record<string, string | null>>;
  /** Makes the request multipart, with the upload in the part named `file`. */
  upload?: { maxBytes: number };
  output: z.ZodType | 'file';
  /** A large optional field of `output`. Responses that hold the same object in it share one encoding of that object. */
  sharedField?: string;
  /** Set on a write that must not broadcast `data.changed`: it changes nothing shared, or publishes its own events. */
  skipsChangeEvent?: boolean;
}

export type RouteTable = Readonly<Record<string, Route>>;

/** What a client sends. */
export type RouteInput<R extends Route> = z.input<R['input']>;

/** What a client receives from a JSON route. */
export type RouteOutput<R extends Route> = R['output'] extends z.ZodType ? z.output<R['output']> : never;

export const emptySchema = z.object({});

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export function getPathParameterNames(route: Route): string[] {
  return route.path
    .split('/')
    .filter((segment) => segment.startsWith(':'))
    .map((segment) => segment.slice(1));
}

export function hasRequestBody(route: Route): boolean {
  return route.method !== 'GET' && route.method !== 'DELETE';
}

/** Substitutes the path parameters, and returns the remaining input fields for the query or the body. */
export function splitRouteInput(route: Route, input: Record<string, unknown>) {
  const fields = { ...input };
  let path = route.path;
  for (const name of getPathParameterNames(route)) {
    path = path.replace(`:${name}`, encodeURIComponent(String(fields[name])));
    delete fields[name];
  }
  return { path, fields };
}
