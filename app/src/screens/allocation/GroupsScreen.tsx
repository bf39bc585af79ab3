import { createMemberLookup } from '@bunkbell/core/allocation/moves';
import { GROUP_COLOURS, type Group } from '@bunkbell/core/allocation/schemas';
import { useState } from 'react';
import { describeLeader, joinCamperNames } from '../../components/allocation/describe-allocation';
import { GroupTile } from '../../components/allocation/GroupTile';
import { OfficeSessionGate, type OfficeSessionProps } from '../../components/allocation/OfficeSessionGate';
import { joinDetails, ListRow, ListScreen, Pill, type TableColumn } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { useAllocations } from '../../services/allocation';
import { GroupSheet } from './GroupSheet';

function getRowProps(group: Group) {
  return { leading: <GroupTile colour={group.colour} />, title: group.name, subtitle: describeLeader(group) };
}

function SessionGroups({ session, sessionSelect }: OfficeSessionProps) {
  const t = useStrings('allocation');
  const { data: allocations, error, refetch } = useAllocations(session.id);
  const [sheet, setSheet] = useState<{ group?: Group }>();
  const { groups = [], campers = [] } = allocations ?? {};
  const listMembers = createMemberLookup(campers, 'group');
  const unusedColour = Object.values(GROUP_COLOURS).find((colour) => groups.every((group) => group.colour !== colour));
  const addAction = { icon: 'add', label: t('group.add'), onPress: () => setSheet({}) } as const;
  const renderSize = (group: Group) => <Pill label={t('childCount', { count: group.childCount })} />;

  const columns: TableColumn<Group>[] = [
    { title: t('name'), flex: 2.2, renderCell: (group) => <ListRow {...getRowProps(group)} /> },
    { title: t('children'), flex: 5, renderCell: (group) => joinCamperNames(listMembers(group.id)) },
    { title: t('group.size'), flex: 1.2, alignsRight: true, renderCell: renderSize },
  ];

  return (
    <>
      <ListScreen
        title={t('group.title')}
        subtitle={joinDetails(
          session.name,
          campers.length > 0 && t('group.unallocatedCount', { count: listMembers(null).length }),
        )}
        actions={[{ ...addAction, primary: true }]}
        query={{ data: allocations?.groups, error, refetch }}
        getKey={(group) => group.id}
        table={{ columns, onPressRow: (group) => setSheet({ group }) }}
        empty={{ icon: 'flag', title: t('group.emptyTitle'), text: t('group.emptyText'), action: addAction }}
        renderItem={(group) => (
          <ListRow {...getRowProps(group)} trailing={renderSize(group)} onPress={() => setSheet({ group })} />
        )}
      >
        {sessionSelect}
      </ListScreen>
      {sheet && (
        <GroupSheet
          sessionId={session.id}
          group={sheet.group}
          members={sheet.group ? listMembers(sheet.group.id) : []}
          defaultColour={unusedColour ?? GROUP_COLOURS.teal}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

export default function GroupsScreen() {
  const t = useStrings('allocation');
  return <OfficeSessionGate title={t('group.title')} Content={SessionGroups} />;
}
