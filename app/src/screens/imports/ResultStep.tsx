import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { ImportResult } from '@bunkbell/core/imports/schemas';
import { useState } from 'react';
import { Button, ListScreen, Notice, Section, StatTile, TileGrid } from '../../components/common';
import { useClientId } from '../../hooks/useClientId';
import { useStrings } from '../../i18n/useStrings';
import { goBack } from '../../navigation/navigate';
import { confirmSendingInvites } from '../../services/accounts';
import { useApiMutation } from '../../services/api-hooks';
import { OUTCOME_STYLES, useRowList } from './useRowList';
import { useStepHeader } from './useStepHeader';

export function ResultStep({ fileName, result }: { fileName: string; result: ImportResult }) {
  const t = useStrings('imports');
  const { addedCount, existingCount, leftOutRows, uninvitedUserIds } = result;
  const header = useStepHeader('result', fileName);
  const rowList = useRowList();
  const id = useClientId();
  const sendInvites = useApiMutation(accountsRoutes.sendInvites);
  const [sentCount, setSentCount] = useState<number>();
  const unsentCount = sentCount === undefined ? uninvitedUserIds.length : 0;

  async function confirmAndSend(): Promise<void> {
    if (!(await confirmSendingInvites(unsentCount))) return;
    const { invitedCount } = await sendInvites({ id, userIds: uninvitedUserIds });
    setSentCount(invitedCount);
  }

  const footer =
    unsentCount > 0 ? (
      <>
        <Button variant="outline" label={t('result.later')} onPress={goBack} />
        <Button grow label={t('result.invite', { count: unsentCount })} onPress={confirmAndSend} />
      </>
    ) : (
      <Button grow label={t('common:done')} onPress={goBack} />
    );
  return (
    <ListScreen
      {...header}
      {...rowList}
      items={leftOutRows}
      empty={{
        icon: 'checkmark-circle',
        tone: 'good',
        title: t('result.completeTitle'),
        text: t('result.completeText'),
      }}
      footer={footer}
    >
      <TileGrid>
        <StatTile {...OUTCOME_STYLES.new} value={addedCount.toLocaleString()} label={t('result.added')} />
        <StatTile {...OUTCOME_STYLES.existing} value={existingCount.toLocaleString()} label={t('outcomes.existing')} />
        <StatTile
          {...OUTCOME_STYLES.leftOut}
          value={leftOutRows.length.toLocaleString()}
          label={t('outcomes.leftOut')}
        />
      </TileGrid>
      {unsentCount > 0 && <Notice icon="mail" text={t('result.unsent')} />}
      {sentCount !== undefined && <Notice tone="good" text={t('result.sent', { count: sentCount })} />}
      {leftOutRows.length > 0 && <Section title={t('result.leftOut')} />}
    </ListScreen>
  );
}
