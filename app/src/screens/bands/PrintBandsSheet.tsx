import { groupRoutes } from '@bunkbell/core/allocation/group-routes';
import { useState } from 'react';
import { Button, Checkbox, QueryView, SelectField, Sheet, Text } from '../../components/common';
import { SessionSelect } from '../../components/sessions/SessionSelect';
import { useStrings } from '../../i18n/useStrings';
import { useApiList } from '../../services/api-hooks';
import { selectDeskSession, useDeskSession } from '../../services/arrivals';
import { printBands } from '../../services/bands';

export function PrintBandsSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings('bands');
  const sessionQuery = useDeskSession();
  const sessionId = sessionQuery.data?.id;
  const groups = useApiList(groupRoutes.listGroups, sessionId ? { sessionId } : null).data ?? [];
  const [selectedGroupId, setSelectedGroupId] = useState('');
  const [skipsChildrenWithTags, setSkipsChildrenWithTags] = useState(true);
  const groupId = groups.find(({ id }) => id === selectedGroupId)?.id;

  return (
    <Sheet
      title={t('print.action')}
      onClose={onClose}
      footer={
        <Button
          grow
          icon="print-outline"
          label={t('print.submit')}
          disabled={!sessionId}
          onPress={() => sessionId && printBands({ sessionId, groupId, skipsChildrenWithTags }).then(onClose)}
        />
      }
    >
      <Text color="softText">{t('print.text')}</Text>
      <QueryView query={sessionQuery}>
        {(session) => (
          <>
            <SessionSelect
              sessions={sessionQuery.sessions.filter(({ status }) => status !== 'closed')}
              value={session?.id ?? null}
              onChange={selectDeskSession}
            />
            <SelectField
              label={t('print.group')}
              icon="people-outline"
              options={[
                { value: '', label: t('print.allGroups') },
                ...groups.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={groupId ?? ''}
              onChange={setSelectedGroupId}
            />
            <Checkbox label={t('print.skipsTags')} value={skipsChildrenWithTags} onChange={setSkipsChildrenWithTags} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
