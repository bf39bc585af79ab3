import { partition, sortBy } from 'es-toolkit/array';
import { Avatar, CardList, ListRow, Notice, Pill, Section, Sheet } from '../../../components/common';
import { CallButton } from '../../../components/rollcall/CallButton';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';
import { useIsLive } from '../../../services/sync';
import type { StaffResponse } from './useStaffResponses';

function StaffSection({ title, members }: { title: string; members: StaffResponse[] }) {
  const t = useStrings('emergency');
  const { formatInstant } = useFormatters();
  if (members.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {sortBy(members, [({ isOffline }) => !isOffline]).map(({ id, name, phone, isOffline, lastSyncedAt }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={phone ?? t('staff.noPhone')}
            controls={<CallButton person={{ name, phone }} />}
          >
            {isOffline && (
              <Pill
                tone="warning"
                icon="cloud-offline"
                label={
                  lastSyncedAt ? t('staff.offlineSince', { time: formatInstant(lastSyncedAt) }) : t('staff.offline')
                }
              />
            )}
          </ListRow>
        ))}
      </CardList>
    </Section>
  );
}

export function StaffSheet({ responses, onClose }: { responses: StaffResponse[]; onClose: () => void }) {
  const t = useStrings('emergency');
  const isLive = useIsLive();
  const [responded, waiting] = partition(responses, ({ hasResponded }) => hasResponded);
  return (
    <Sheet title={t('staff.title')} onClose={onClose}>
      {!isLive && <Notice tone="warning" text={t('staff.stale')} />}
      <StaffSection title={t('staff.waiting')} members={waiting} />
      <StaffSection title={t('staff.responded')} members={responded} />
    </Sheet>
  );
}
