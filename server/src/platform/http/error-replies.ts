import { getFieldErrors } from '@bunkbell/core/common/fields';
import { formatByteCount, LIMITS } from '@bunkbell/core/common/limits';
import type { FastifyError, FastifyInstance } from 'fastify';
import pg from 'pg';
import { ZodError } from 'zod';
import { mergeAreaSection, type Area } from '../area';
import { DEADLOCK_DETECTED } from '../context';
import { isConnectionError } from '../database/connection';
import { BadInputError, ForbiddenError, HttpError, RuleError, TooLargeError } from '../errors';

const MAX_REPORTED_FIELDS = 50;
const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';

type ConstraintErrors = NonNullable<Area['constraintErrors']>;

function convertValidationError(error: ZodError): HttpError {
  const fieldErrors = Object.entries(getFieldErrors(error)).slice(0, MAX_REPORTED_FIELDS);
  const message = `Check what you entered. ${error.issues[0]?.message}.`;
  return new HttpError(400, 'invalid_input', message, Object.fromEntries(fieldErrors));
}

function convertDatabaseError(error: pg.DatabaseError, constraintErrors: ConstraintErrors): HttpError | undefined {
  const constraintError = constraintErrors[error.constraint ?? ''];
  if (constraintError) return new RuleError(constraintError.code, constraintError.message);
  // A client-generated id that belongs to somebody else's record.
  if (error.code === UNIQUE_VIOLATION && error.constraint?.endsWith('_pkey')) return new ForbiddenError();
  if (error.code === FOREIGN_KEY_VIOLATION || error.code === DEADLOCK_DETECTED) {
    return new RuleError('concurrent_change', 'Someone else has just changed this. Please try again.');
  }
  return undefined;
}

function convertError(error: FastifyError, constraintErrors: ConstraintErrors): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return convertValidationError(error);
  if (error.statusCode === 413) {
    return new TooLargeError(`The request is over the limit of ${formatByteCount(LIMITS.jsonBodyBytes)}.`);
  }
  if (error.statusCode && error.statusCode < 500) return new BadInputError('The request could not be read.');
  if (isConnectionError(error)) {
    return new HttpError(503, 'unavailable', 'The server can’t reach its database. Please try again in a moment.');
  }
  return error instanceof pg.DatabaseError ? convertDatabaseError(error, constraintErrors) : undefined;
}

export function registerErrorReplies(http: FastifyInstance, areas: Area[]): void {
  const constraintErrors = mergeAreaSection(areas, 'constraintErrors');
  http.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, code, message, fields } =
      convertError(error, constraintErrors) ??
      new HttpError(500, 'internal', 'Something went wrong on our side. Please try again.');
    if (status >= 500) request.log.error({ err: error }, 'request failed');
    return reply.code(status).send({ code, message, fields });
  });
  http.setNotFoundHandler((_request, reply) => reply.code(404).send({ code: 'not_found', message: 'No such route.' }));
}
