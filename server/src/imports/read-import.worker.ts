import type { FamilyReading } from '@bunkbell/core/imports/read-families';
import { HttpError } from '../platform/errors';
import { readImportFile, type ImportFile } from './read-file';

/** A refusal is returned as data, because a thrown error loses its class between threads. */
export type ImportReadResult = FamilyReading | { refusal: Pick<HttpError, 'status' | 'code' | 'message' | 'fields'> };

export default async function readImport(file: ImportFile): Promise<ImportReadResult> {
  try {
    return await readImportFile(file);
  } catch (error) {
    if (error instanceof HttpError) return { refusal: { ...error, message: error.message } };
    throw error;
  }
}
