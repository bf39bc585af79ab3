import * as z from 'zod';
import { LIMITS } from './limits';

// Replaces zod's developer-facing defaults, because field errors are shown to users as they are.
z.config({
  // The web app's CSP forbids the code generation that zod otherwise probes for.
  jitless: 'document' in globalThis,
  customError: (issue) => {
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'Fill this in';
    if (issue.code === 'invalid_value') return 'Choose one of the options';
    if (issue.code === 'too_big') return describeBound('at most', issue.maximum, issue.origin);
    if (issue.code === 'too_small') return describeBound('at least', issue.minimum, issue.origin);
    return 'This isn’t valid';
  },
});

function describeBound(direction: string, bound: number | bigint, origin: string): string {
  const formattedBound = bound.toLocaleString('en-GB');
  if (origin === 'string') return `Use ${direction} ${formattedBound} characters`;
  if (origin === 'array') return `Add ${direction} ${formattedBound}`;
  return `Must be ${direction} ${formattedBound}`;
}

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Trimmed text that may be empty. Every free-text input is built on this schema. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable characters');
}

export function createTextSchema(maxLength: number, emptyMessage = 'Fill this in') {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

export function createIntegerSchema(minimum: number, maximum: number) {
  return z
    .int('Enter a whole number')
    .min(minimum, `Must be at least ${minimum}`)
    .max(maximum, `Must be at most ${maximum}`);
}

export const idSchema = z.guid().toLowerCase();

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('Enter an email address like name@example.org'));

export const phoneSchema = createTextSchema(40, 'Enter a phone number').regex(
  /^\+?(?:[\s()./-]*\d){5,17}$/,
  'Enter a phone number like 07700 900123',
);

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date({ error: 'Choose a date', abort: true }).refine(isSupportedYear, 'Check the year');

/** A wall-clock time, `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1, error: 'Choose a time' });

/** An instant in a request, normalised to UTC with milliseconds so that instants compare as strings. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isSupportedYear, 'Check the year')
  .overwrite((instant) => new Date(instant).toISOString());

/** An instant in a response. The database driver has already normalised it. */
export const instantSchema = z.string().meta({ format: 'date-time' });

export const amountMinorSchema = z
  .int('Enter an amount')
  .min(0, 'The amount can’t be negative')
  .max(LIMITS.amountMinor, 'This amount is too large');

/** Maps each dotted field path to its first error message. */
export function getFieldErrors(error: z.ZodError): Record<string, string> {
  const fieldErrors: Record<string, string> = {};
  for (const issue of error.issues) fieldErrors[issue.path.join('.')] ??= issue.message;
  return fieldErrors;
}
