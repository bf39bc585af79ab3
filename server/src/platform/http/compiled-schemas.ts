import { memoize } from 'es-toolkit';
import * as z from 'zod';

/** Compiles each schema at its first use, so that start-up does not pay for every route. */
export const getCompiledSchema = memoize(<Schema extends z.ZodType>(schema: Schema) => z.compile(schema));
