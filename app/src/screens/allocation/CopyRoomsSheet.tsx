import { roomRoutes } from '@bunkbell/core/allocation/room-routes';
import { useState } from 'react';
import { Button, Notice, Pill, QueryView, Row, Sheet, showToast } from '../../components/common';
import { SessionSelect } from '../../components/sessions/SessionSelect';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation, useApiQuery } from '../../services/api-hooks';
import { useSessions } from '../../services/sessions';

export function CopyRoomsSheet({
  sessionId,
  roomCount,
  onClose,
}: {
  sessionId: string;
  roomCount: number;
  onClose: () => void;
}) {
  const t = useStrings('allocation');
  const copyRooms = useApiMutation(roomRoutes.copyRooms);
  const otherSessions = useSessions().data?.filter(({ id }) => id !== sessionId) ?? [];
  const [sourceSessionId, setSourceSessionId] = useState('');
  const sourceRooms = useApiQuery(roomRoutes.listRooms, sourceSessionId ? { sessionId: sourceSessionId } : null);

  async function copySourceRooms(): Promise<void> {
    const { items } = await copyRooms({ sessionId, sourceSessionId });
    onClose();
    showToast(t('room.copied', { count: items.length - roomCount }));
  }

  return (
    <Sheet
      title={t('room.copy')}
      onClose={onClose}
      footer={
        <Button grow label={t('room.copy')} disabled={!sourceRooms.data?.items.length} onPress={copySourceRooms} />
      }
    >
      <SessionSelect
        label={t('room.copyFrom')}
        hint={t('room.copyHint')}
        sessions={otherSessions}
        value={sourceSessionId}
        onChange={setSourceSessionId}
      />
      {sourceSessionId !== '' && (
        <QueryView query={sourceRooms}>
          {({ items }) =>
            items.length === 0 ? (
              <Notice tone="warning" text={t('room.copyNone')} />
            ) : (
              <Row wrap gap="sm">
                {items.map((room) => (
                  <Pill key={room.id} icon="bed" label={room.name} />
                ))}
              </Row>
            )
          }
        </QueryView>
      )}
    </Sheet>
  );
}
