import { formatByteCount, LIMITS } from '@bunkbell/core/common/limits';
import { hasRequestBody, type Route } from '@bunkbell/core/common/route';
import { attempt, isPlainObject } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import type { UploadedFile } from '../area';
import { BadInputError, TooLargeError } from '../errors';

const MAX_FILE_NAME_LENGTH = 200;
const MAX_MULTIPART_FIELDS = 20;

interface RawInput {
  fields: Record<string, unknown>;
  file?: UploadedFile;
}

// Truncates from the start to keep the extension. Bidirectional controls could disguise it.
function sanitiseFileName(fileName = ''): string {
  // React Native's FormData percent-encodes file names, and browsers do not.
  const [, decodedName] = attempt(() => decodeURIComponent(fileName));
  const characters = [...(decodedName ?? fileName).replace(/[/\\\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '').trim()];
  return characters.slice(-MAX_FILE_NAME_LENGTH).join('') || 'file';
}

async function readMultipart(request: FastifyRequest, maxBytes: number): Promise<RawInput> {
  const limitMessage = `The file is over the limit of ${formatByteCount(maxBytes)}.`;
  if (Number(request.headers['content-length']) > maxBytes + LIMITS.jsonBodyBytes)
    throw new TooLargeError(limitMessage);

  const input: RawInput = { fields: {} };
  try {
    for await (const part of request.parts({
      limits: { fileSize: maxBytes, files: 1, fields: MAX_MULTIPART_FIELDS },
    })) {
      if (part.type === 'file')
        input.file = { fileName: sanitiseFileName(part.filename), bytes: await part.toBuffer() };
      else input.fields[part.fieldname] = part.value;
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw new TooLargeError(limitMessage);
    throw new BadInputError('The upload could not be read. Send one file as multipart form data.', 'file');
  }
  if (!input.file) throw new BadInputError('Choose a file.', 'file');
  return input;
}

function readFields(request: FastifyRequest, route: Route): RawInput {
  if (!hasRequestBody(route)) return { fields: request.query as Record<string, unknown> };
  const body = request.body ?? {};
  if (!isPlainObject(body)) throw new BadInputError('The request body must be a JSON object.');
  return { fields: body };
}

/** Collects a request's unvalidated input. Path parameters override fields of the same name. */
export async function readRawInput(request: FastifyRequest, route: Route): Promise<RawInput> {
  const { fields, file } = route.upload
    ? await readMultipart(request, route.upload.maxBytes)
    : readFields(request, route);
  return { fields: { ...fields, ...(request.params as object) }, file };
}
