import { filterBySearch } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import type { Roster } from '@bunkbell/core/sync/roster';
import { useState } from 'react';
import { BandStatusPill } from '../../components/bands/BandStatusPill';
import { ListRow, ListScreen, SearchField } from '../../components/common';
import type { HeaderAction } from '../../components/common/ScreenHeader';
import { ChildAvatar } from '../../components/registration/ChildAvatar';
import { RosterSelect } from '../../components/sync/RosterSelect';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useStrings } from '../../i18n/useStrings';
import { useBandQueue } from './useBandQueue';

interface ChildChooserProps {
  roster: Roster;
  printAction: HeaderAction;
  onChooseChild: (childId: string) => void;
}

export function ChildChooser({ roster, printAction, onChooseChild }: ChildChooserProps) {
  const t = useStrings('bands');
  const { children, subtitle, describeChild } = useBandQueue(roster);
  const [search, setSearch] = useState('');
  return (
    <ListScreen
      title={t('title')}
      subtitle={subtitle}
      actions={[printAction]}
      banner={<SyncBanner />}
      items={filterBySearch(children, search, getFullName)}
      getKey={(child) => child.id}
      renderItem={(child) => (
        <ListRow
          leading={<ChildAvatar child={child} />}
          title={getFullName(child)}
          subtitle={describeChild(child)}
          trailing={<BandStatusPill status={child.bandStatus} />}
          onPress={() => onChooseChild(child.id)}
        />
      )}
      empty={
        search
          ? { icon: 'search', title: t('common:noMatches.title'), text: t('common:noMatches.text') }
          : { icon: 'watch', title: t('noChildren.title'), text: t('noChildren.text') }
      }
    >
      <RosterSelect />
      <SearchField label={t('search')} value={search} onChange={setSearch} />
    </ListScreen>
  );
}
