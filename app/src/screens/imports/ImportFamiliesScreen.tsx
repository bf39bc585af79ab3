import type { ImportResult } from '@bunkbell/core/imports/schemas';
import { useState } from 'react';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { submitImportDraft, type ImportDraft } from '../../services/imports';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

export default function ImportFamiliesScreen() {
  const [draft, setDraft] = useState<ImportDraft>();
  const [areColumnsConfirmed, setAreColumnsConfirmed] = useState(false);
  const [result, setResult] = useState<ImportResult>();
  useUnsavedChangesGuard({ isDirty: draft !== undefined && !result, isSubmitting: false });

  function confirmColumns(confirmedDraft: ImportDraft): void {
    setDraft(confirmedDraft);
    setAreColumnsConfirmed(true);
  }

  if (!draft) return <FileStep onRead={setDraft} />;
  if (result) return <ResultStep fileName={draft.file.name} result={result} />;
  if (!areColumnsConfirmed)
    return <ColumnsStep initialDraft={draft} onBack={() => setDraft(undefined)} onConfirm={confirmColumns} />;
  return (
    <PreviewStep
      draft={draft}
      onBack={() => setAreColumnsConfirmed(false)}
      onImport={() => submitImportDraft(draft).then(setResult)}
    />
  );
}
