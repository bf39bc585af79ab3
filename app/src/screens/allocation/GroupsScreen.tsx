import { createMemberLookup } from '@bunkbell/core/allocation/moves';
import { GROUP_COLOURS, type Camper, type Group } from '@bunkbell/core/allocation/schemas';
import { useState } from 'react';
import { describeLeader, describeMembers, joinCamperNames } from '../../components/allocation/describe-allocation';
import { GroupTile } from '../../components/allocation/GroupTile';
import { OfficeSessionGate, type OfficeSessionProps } from '../../components/allocation/OfficeSessionGate';
import {
  Card,
  Column,
  Icon,
  joinDetails,
  ListScreen,
  Pill,
  Row,
  Text,
  type TableColumn,
} from '../../components/common';
import { ChildAvatar } from '../../components/registration/ChildAvatar';
import { useClearedParam } from '../../hooks/useClearedParam';
import { useStrings } from '../../i18n/useStrings';
import { useScreenParams } from '../../navigation/navigate';
import { useAllocations } from '../../services/allocation';
import { GroupSheet } from './GroupSheet';

const MAX_AVATARS = 7;

function GroupTitle({ group }: { group: Group }) {
  return (
    <Row grow>
      <GroupTile colour={group.colour} />
      <Column grow gap="none">
        <Text variant="strong">{group.name}</Text>
        <Text variant="small" color="softText">
          {describeLeader(group)}
        </Text>
      </Column>
    </Row>
  );
}

function GroupCard({ group, members, onPress }: { group: Group; members: Camper[]; onPress: () => void }) {
  const t = useStrings('allocation');
  return (
    <Card onPress={onPress}>
      <Row>
        <GroupTitle group={group} />
        <Icon name="chevron-forward" size={18} />
      </Row>
      {members.length > 0 && (
        <Row wrap gap="xs">
          {members.slice(0, MAX_AVATARS).map((member) => (
            <ChildAvatar key={member.childId} child={{ ...member, id: member.childId }} size={32} />
          ))}
        </Row>
      )}
      <Text variant="small" color="softText">
        {joinDetails(members.length > 0 && t('childCount', { count: members.length }), describeMembers(members))}
      </Text>
    </Card>
  );
}

function SessionGroups({ session, sessionSelect }: OfficeSessionProps) {
  const t = useStrings('allocation');
  const { data: allocations, error, refetch } = useAllocations(session.id);
  const opensAddSheet = useScreenParams<'Groups'>().sheet === 'add';
  useClearedParam('sheet');
  const [sheet, setSheet] = useState<{ group?: Group } | undefined>(opensAddSheet ? {} : undefined);
  const { groups = [], campers = [] } = allocations ?? {};
  const listMembers = createMemberLookup(campers, 'group');
  const unusedColour = Object.values(GROUP_COLOURS).find((colour) => groups.every((group) => group.colour !== colour));
  const addAction = { icon: 'add', label: t('group.add'), onPress: () => setSheet({}) } as const;
  const renderSize = (group: Group) => <Pill label={t('childCount', { count: group.childCount })} />;

  const columns: TableColumn<Group>[] = [
    { title: t('name'), flex: 2.2, renderCell: (group) => <GroupTitle group={group} /> },
    { title: t('children'), flex: 5, renderCell: (group) => joinCamperNames(listMembers(group.id)) },
    { title: t('group.size'), flex: 1.2, alignsRight: true, renderCell: renderSize },
  ];

  return (
    <>
      <ListScreen
        title={t('group.title')}
        subtitle={campers.length > 0 ? t('group.unallocatedCount', { count: listMembers(null).length }) : session.name}
        actions={[{ ...addAction, primary: true }]}
        query={{ data: allocations?.groups, error, refetch }}
        getKey={(group) => group.id}
        table={{ columns, onPressRow: (group) => setSheet({ group }) }}
        empty={{ icon: 'flag', title: t('group.emptyTitle'), text: t('group.emptyText'), action: addAction }}
        layout="cards"
        renderItem={(group) => (
          <GroupCard group={group} members={listMembers(group.id)} onPress={() => setSheet({ group })} />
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
