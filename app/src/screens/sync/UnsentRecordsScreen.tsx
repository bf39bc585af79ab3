import { getFullName } from '@bunkbell/core/registration/child';
import { ListRow, ListScreen } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { useCampStore } from '../../store/camp-store';

export default function UnsentRecordsScreen() {
  const t = useStrings('sync');
  const outbox = useCampStore((camp) => camp.outbox);
  const children = useCampStore((camp) => camp.rosters).flatMap((roster) => roster.children);
  return (
    <ListScreen
      title={t('unsent.title')}
      items={outbox}
      getKey={({ sequence }) => String(sequence)}
      renderItem={({ fact, refusal }) => {
        const child = children.find(({ id }) => 'childId' in fact && id === fact.childId);
        return <ListRow title={child ? getFullName(child) : t('unsent.record')} subtitle={refusal?.message} />;
      }}
      empty={{ icon: 'cloud-done', tone: 'good', title: t('unsent.emptyTitle'), text: t('unsent.emptyText') }}
    />
  );
}
