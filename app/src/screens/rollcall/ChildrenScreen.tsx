import { filterBySearch } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useBandScanner } from '../../components/bands/useBandScanner';
import { Column, ListRow, ListScreen, Pill, Row, SearchField, Segmented } from '../../components/common';
import { AllergyFlag } from '../../components/medical/AllergyFlag';
import { ChildAvatar } from '../../components/registration/ChildAvatar';
import { describeAllocation } from '../../components/rollcall/describe-roll-call';
import { MARK_APPEARANCE } from '../../components/rollcall/mark-appearance';
import { RosterGate } from '../../components/rollcall/RosterGate';
import { RosterSelect } from '../../components/sync/RosterSelect';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useLatestMarks } from '../../services/rollcall';

const FILTERS = ['all', 'ownGroup', 'allergy', 'away'] as const;

interface ChildRowProps {
  roster: Roster;
  child: RosterChild;
  isMarkedAbsent: boolean;
}

const ChildRow = memo(function ChildRow({ roster, child, isMarkedAbsent }: ChildRowProps) {
  const t = useStrings('rollcall');
  const { status } = child;
  return (
    <ListRow
      leading={<ChildAvatar child={child} />}
      title={getFullName(child)}
      subtitle={describeAllocation(roster, child)}
      trailing={
        <Column gap="xs" align="flex-end">
          {status === 'checkedIn' && isMarkedAbsent && <Pill {...MARK_APPEARANCE.absent} label={t('state.absent')} />}
          {child.hasAllergy && <AllergyFlag />}
        </Column>
      }
      onPress={() => openScreen('ChildCard', { childId: child.id })}
    >
      {status !== 'checkedIn' && (
        <Row>
          <Pill label={t(`awayStatus.${status}`)} />
        </Row>
      )}
    </ListRow>
  );
});

function groupChildrenByFilter(roster: Roster, userId: string) {
  const { children } = roster;
  const { groupsById } = getRosterIndex(roster);
  return {
    all: children,
    ownGroup: children.filter(({ groupId }) => groupsById.get(groupId)?.leaderId === userId),
    allergy: children.filter(({ hasAllergy }) => hasAllergy),
    away: children.filter(({ status }) => status !== 'checkedIn'),
  };
}

function ChildList({ roster }: { roster: Roster }) {
  const t = useStrings('rollcall');
  const { user } = useProfile();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [searchQuery, setSearchQuery] = useState('');
  const deferredQuery = useDeferredValue(searchQuery);
  const latestMarks = useLatestMarks(roster.session.id);
  const scanner = useBandScanner({ onScan: (child) => openScreen('ChildCard', { childId: child.id }) });

  const childrenByFilter = useMemo(() => groupChildrenByFilter(roster, user.id), [roster, user.id]);
  const children = useMemo(
    () =>
      filterBySearch(
        childrenByFilter[filter],
        deferredQuery,
        (child) => `${getFullName(child)} ${describeAllocation(roster, child)}`,
      ),
    [roster, childrenByFilter, filter, deferredQuery],
  );
  const filterOptions = FILTERS.filter((value) => value === filter || childrenByFilter[value].length > 0).map(
    (value) => ({
      value,
      label: t(`children.filter.${value}`),
    }),
  );
  const checkedInCount = roster.children.length - childrenByFilter.away.length;

  return (
    <>
      <ListScreen
        title={t('children.title')}
        subtitle={t('children.subtitle', { session: roster.session.name, count: checkedInCount })}
        actions={[scanner.action]}
        banner={<SyncBanner />}
        items={children}
        getKey={({ id }) => id}
        renderItem={(child) => (
          <ChildRow roster={roster} child={child} isMarkedAbsent={latestMarks.get(child.id)?.state === 'absent'} />
        )}
        empty={
          roster.children.length > 0
            ? { icon: 'search', title: t('common:noMatches.title'), text: t('common:noMatches.text') }
            : { icon: 'people', title: t('children.emptyTitle'), text: t('children.emptyText') }
        }
      >
        <RosterSelect />
        <SearchField label={t('children.search')} value={searchQuery} onChange={setSearchQuery} />
        {filterOptions.length > 1 && <Segmented options={filterOptions} value={filter} onChange={setFilter} />}
      </ListScreen>
      {scanner.sheet}
    </>
  );
}

export default function ChildrenScreen() {
  const t = useStrings('rollcall');
  return <RosterGate title={t('children.title')}>{(roster) => <ChildList roster={roster} />}</RosterGate>;
}
