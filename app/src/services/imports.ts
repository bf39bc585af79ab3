import { formatByteCount, LIMITS } from '@bunkbell/core/common/limits';
import { mergeChoices } from '@bunkbell/core/imports/choices';
import { importsRoutes } from '@bunkbell/core/imports/routes';
import type { ImportChoices, ImportPreview, ImportQuestion, ImportResult } from '@bunkbell/core/imports/schemas';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { UserFacingError } from '../api/api-error';
import { uploadFile, type PickedFile } from '../api/client';
import { refreshQueries } from './query-client';

/** One decision of the user's: an answer to `question`, or without one a change to a column. */
export interface ImportDecision {
  question?: ImportQuestion;
  choices: ImportChoices;
}

/** A file, the decisions made about it in order, and how the server reads it with them. */
export interface ImportDraft {
  id: string;
  file: PickedFile;
  decisions: ImportDecision[];
  preview: ImportPreview;
}

function combineDecisions(decisions: ImportDecision[]): ImportChoices {
  return decisions.map((decision) => decision.choices).reduce(mergeChoices, {});
}

export async function createImportDraft(file: PickedFile, decisions: ImportDecision[] = []): Promise<ImportDraft> {
  if (file.byteCount > LIMITS.importBytes) {
    throw new UserFacingError(t('imports:file.tooLarge', { limit: formatByteCount(LIMITS.importBytes) }));
  }
  const preview = await uploadFile(importsRoutes.previewImport, combineDecisions(decisions), file);
  return { id: randomUUID(), file, decisions, preview };
}

export async function submitImportDraft({ id, file, decisions }: ImportDraft): Promise<ImportResult> {
  const result = await uploadFile(importsRoutes.importFamilies, { ...combineDecisions(decisions), id }, file);
  void refreshQueries();
  return result;
}
