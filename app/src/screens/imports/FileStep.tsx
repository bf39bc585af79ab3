import { formatByteCount, LIMITS } from '@bunkbell/core/common/limits';
import { importsRoutes } from '@bunkbell/core/imports/routes';
import { useState } from 'react';
import { getErrorMessage } from '../../api/api-error';
import { Button, Card, CardList, EmptyState, ListRow, Notice, Screen, Section } from '../../components/common';
import { pickDocuments } from '../../device/pick-files';
import { useStrings } from '../../i18n/useStrings';
import { downloadFile } from '../../services/files';
import { createImportDraft, type ImportDraft } from '../../services/imports';
import { useStepHeader } from './useStepHeader';

export function FileStep({ onRead }: { onRead: (draft: ImportDraft) => void }) {
  const t = useStrings('imports');
  const header = useStepHeader('file');
  const [refusal, setRefusal] = useState<string>();

  async function chooseFile(): Promise<void> {
    // No type filter: phones and Windows report CSV files under several MIME types.
    const [file] = await pickDocuments();
    if (!file) return;
    setRefusal(undefined);
    await createImportDraft(file).then(onRead, (error: unknown) => setRefusal(getErrorMessage(error)));
  }

  return (
    <Screen
      {...header}
      footer={<Button grow icon="document-attach-outline" label={t('file.choose')} onPress={chooseFile} />}
    >
      {refusal ? <Notice tone="danger" text={refusal} /> : null}
      <Card>
        <EmptyState
          icon="grid"
          tone="good"
          title={t('file.heading')}
          text={t('file.text', { size: formatByteCount(LIMITS.importBytes), rowCount: LIMITS.importRows })}
        />
      </Card>
      <Section title={t('file.needs')}>
        <CardList>
          <ListRow icon="happy" tone="info" title={t('file.child')} subtitle={t('file.childText')} />
          <ListRow icon="mail" tone="info" title={t('file.parent')} subtitle={t('file.parentText')} />
          <ListRow
            icon="download"
            title={t('file.template')}
            subtitle={t('file.templateText')}
            onPress={() => downloadFile(importsRoutes.getImportTemplate, {}, t('file.templateName'))}
          />
        </CardList>
      </Section>
    </Screen>
  );
}
