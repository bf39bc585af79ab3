import { LIMITS } from '@bunkbell/core/common/limits';
import { officeRoutes } from '@bunkbell/core/registration/office-routes';
import type { RegistrationRow } from '@bunkbell/core/registration/office-schemas';
import { isMoveAllowed, type StatusMove } from '@bunkbell/core/registration/status';
import { useState } from 'react';
import { Button, Column, IconButton, Row, showToast, Text, TileGrid } from '../../../components/common';
import { CancelSheet } from '../../../components/registration/CancelSheet';
import { useStrings } from '../../../i18n/useStrings';
import { useApiMutation } from '../../../services/api-hooks';

interface BulkActionsProps {
  rows: RegistrationRow[];
  selectedRows: RegistrationRow[];
  onSelect: (ids: string[]) => void;
}

/** Each button counts, and acts on, only the selected rows that allow its move. */
export function BulkActions({ rows, selectedRows, onSelect }: BulkActionsProps) {
  const t = useStrings('registration');
  const [isCancelling, setIsCancelling] = useState(false);
  const acceptRegistrations = useApiMutation(officeRoutes.acceptRegistrations);
  const cancelRegistrations = useApiMutation(officeRoutes.cancelRegistrations);
  const listMovableIds = (move: StatusMove) =>
    selectedRows.filter((row) => isMoveAllowed(move, row.status)).map((row) => row.id);
  const acceptableIds = listMovableIds('accept');
  const cancellableIds = listMovableIds('cancel');

  async function acceptSelection(): Promise<void> {
    await acceptRegistrations({ ids: acceptableIds });
    showToast(t('office.accepted', { count: acceptableIds.length }));
    onSelect([]);
  }

  async function cancelSelection(reason: string | undefined): Promise<void> {
    await cancelRegistrations({ ids: cancellableIds, reason });
    onSelect([]);
  }

  return (
    <Column grow gap="none">
      <TileGrid minTileWidth={280}>
        <Row gap="xs">
          <IconButton icon="close" label={t('office.clearSelection')} onPress={() => onSelect([])} />
          <Text variant="strong">{t('office.selected', { count: selectedRows.length })}</Text>
          {selectedRows.length < rows.length && rows.length <= LIMITS.pageSize && (
            <Button
              compact
              variant="text"
              label={t('office.selectAll', { count: rows.length })}
              onPress={() => onSelect(rows.map((row) => row.id))}
            />
          )}
        </Row>
        <Row gap="sm">
          <Button
            compact
            grow
            variant="dangerOutline"
            label={t('office.cancelCount', { count: cancellableIds.length })}
            disabled={cancellableIds.length === 0}
            onPress={() => setIsCancelling(true)}
          />
          <Button
            compact
            grow
            icon="checkmark"
            label={t('office.acceptCount', { count: acceptableIds.length })}
            disabled={acceptableIds.length === 0}
            onPress={acceptSelection}
          />
        </Row>
      </TileGrid>
      {isCancelling && (
        <CancelSheet
          side="office"
          count={cancellableIds.length}
          title={t('cancel.countTitle', { count: cancellableIds.length })}
          onConfirm={cancelSelection}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Column>
  );
}
