import { ALL_ROLES, type Role } from '@bunkbell/core/accounts/roles';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { ACCOUNT_STATUSES, hasKnownName, type AccountStatus, type Person } from '@bunkbell/core/accounts/schemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AccountStatusPill } from '../../components/accounts/AccountStatusPill';
import { describeChildren, describeRoles } from '../../components/accounts/describe-person';
import {
  Avatar,
  Button,
  Column,
  joinDetails,
  ListRow,
  ListScreen,
  Row,
  SearchField,
  SelectField,
  showToast,
  StatTile,
  Text,
  TileGrid,
  type TableColumn,
} from '../../components/common';
import { useClearedParam } from '../../hooks/useClearedParam';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { confirmSendingInvites } from '../../services/accounts';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api-hooks';
import { InviteSheet } from './InviteSheet';

type PeopleFilter = 'everyone' | Role | AccountStatus;

const STATUS_TILES = [
  { status: 'active', icon: 'checkmark-circle', tone: 'good' },
  { status: 'invited', icon: 'mail', tone: 'info' },
  { status: 'notInvited', icon: 'hourglass', tone: 'warning' },
] as const;

function openPerson(person: Person): void {
  openScreen('Person', { userId: person.id });
}

function PersonCell({ person }: { person: Person }) {
  return (
    <Row>
      <Avatar name={person.name} size={36} />
      <Column grow gap="none">
        <Text variant="strong">{person.name}</Text>
        {hasKnownName(person) && (
          <Text variant="small" color="softText">
            {person.email}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function SendAllButton({ status, count }: { status: 'invited' | 'notInvited'; count: number }) {
  const t = useStrings('accounts');
  const sendPendingInvites = useApiMutation(accountsRoutes.sendPendingInvites);
  async function confirmAndSend(): Promise<void> {
    if (!(await confirmSendingInvites(count))) return;
    const { invitedCount } = await sendPendingInvites({ id: randomUUID(), status });
    showToast(t('invite.sent', { count: invitedCount }));
  }
  if (count === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="paper-plane-outline"
      label={t('people.sendAll', { count })}
      onPress={confirmAndSend}
    />
  );
}

export default function PeopleScreen() {
  const t = useStrings('accounts');
  const { invite } = useScreenParams<'People'>();
  useClearedParam('invite');
  const [inviteSheet, setInviteSheet] = useState<{ initialRole?: Role } | undefined>(invite && { initialRole: invite });
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<PeopleFilter>('everyone');
  const role = ALL_ROLES.find((candidate) => candidate === filter);
  const counts = useApiQuery(accountsRoutes.countUsers, {}).data;
  const people = useApiList(accountsRoutes.listUsers, {
    search: useDebouncedValue(search),
    role,
    status: ACCOUNT_STATUSES.find((status) => status === filter),
  });

  const filterOptions = [
    { value: 'everyone' as const, label: t('people.everyone') },
    ...ALL_ROLES.map((value) => ({ value, label: t(`people.roleFilters.${value}`) })),
    ...ACCOUNT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
  ];
  const columns: TableColumn<Person>[] = [
    { title: t('fields.name'), flex: 3, renderCell: (person) => <PersonCell person={person} /> },
    { title: t('fields.roles'), flex: 2, renderCell: (person) => describeRoles(person.roles) },
    { title: t('people.children'), flex: 2.5, renderCell: describeChildren },
    { title: t('people.status'), flex: 1.3, renderCell: (person) => <AccountStatusPill person={person} /> },
  ];

  return (
    <>
      <ListScreen
        title={t('people.title')}
        subtitle={counts && t('people.subtitle', { count: counts.active + counts.invited + counts.notInvited })}
        actions={[
          { icon: 'cloud-upload-outline', label: t('people.import'), onPress: () => openScreen('ImportFamilies') },
          {
            icon: 'person-add',
            label: t('invite.title'),
            primary: true,
            onPress: () => setInviteSheet({ initialRole: role }),
          },
        ]}
        query={people}
        getKey={(person) => person.id}
        table={{ columns, onPressRow: openPerson }}
        empty={{ icon: 'people', title: t('people.emptyTitle'), text: t('people.emptyText') }}
        renderItem={(person) => (
          <ListRow
            leading={<Avatar name={person.name} />}
            title={person.name}
            subtitle={joinDetails(describeRoles(person.roles), describeChildren(person))}
            trailing={person.status !== 'active' && <AccountStatusPill person={person} />}
            onPress={() => openPerson(person)}
          />
        )}
      >
        <TileGrid>
          {STATUS_TILES.map(({ status, ...tileProps }) => (
            <StatTile
              key={status}
              {...tileProps}
              value={counts?.[status].toLocaleString() ?? '–'}
              label={t(`status.${status}`)}
              onPress={() => setFilter(filter === status ? 'everyone' : status)}
            />
          ))}
        </TileGrid>
        <TileGrid minTileWidth={260}>
          <SearchField label={t('people.search')} maxLength={100} value={search} onChange={setSearch} />
          <SelectField
            hidesLabel
            icon="funnel-outline"
            label={t('people.filter')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </TileGrid>
        {counts && search === '' && (filter === 'invited' || filter === 'notInvited') && (
          <SendAllButton status={filter} count={counts[filter]} />
        )}
      </ListScreen>
      {inviteSheet && <InviteSheet {...inviteSheet} onClose={() => setInviteSheet(undefined)} />}
    </>
  );
}
