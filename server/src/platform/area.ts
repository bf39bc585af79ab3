import type { Role } from '@bunkbell/core/accounts/roles';
import type { Route, RouteOutput, RouteTable } from '@bunkbell/core/common/route';
import type * as z from 'zod';
import type { Resource } from './access/resources';
import type { ActorContext, Context, RequestContext } from './context';
import type { Job } from './jobs/queue';

export interface UploadedFile {
  fileName: string;
  bytes: Buffer;
}

export interface FileDownload extends UploadedFile {
  contentType: string;
}

export type HandlerInput<R extends Route> = R extends { upload: object }
  ? z.output<R['input']> & { file: UploadedFile }
  : z.output<R['input']>;

export type Handler<R extends Route> = (
  context: R['access'] extends 'public' ? RequestContext : ActorContext,
  input: HandlerInput<R>,
) => Promise<R['output'] extends 'file' ? FileDownload : RouteOutput<R>>;

/** A socket channel, `name` or `name:{id}`. */
export interface Channel {
  access: readonly Role[];
  /** The resource kind that `{id}` names. */
  resource?: string;
}

interface AreaExtensions {
  /** Resource kinds, which any area's routes may name in `references`. */
  resources?: Record<string, Resource>;
  channels?: Record<string, Channel>;
  jobs?: Job<never>[];
  /** Idempotent functions that run once a minute, on one server process. */
  sweeps?: Record<string, (context: Context) => Promise<void>>;
  /** The 409 reply for a violation of each named database constraint. */
  constraintErrors?: Record<string, { code: string; message: string }>;
}

/** Everything that one area contributes to the server. */
export interface Area extends AreaExtensions {
  routes: RouteTable;
  handlers: Record<string, (context: never, input: never) => Promise<unknown>>;
}

export function defineArea<Routes extends RouteTable>(
  area: AreaExtensions & { routes: Routes; handlers: { [Name in keyof Routes]: NoInfer<Handler<Routes[Name]>> } },
): Area {
  return area;
}

/** Merges one keyed section, such as `resources`, across all areas. */
export function mergeAreaSection<Section extends 'resources' | 'channels' | 'sweeps' | 'constraintErrors'>(
  areas: Area[],
  section: Section,
) {
  return Object.assign({}, ...areas.map((area) => area[section])) as NonNullable<Area[Section]>;
}
