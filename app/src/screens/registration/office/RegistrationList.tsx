import { getFullName } from '@bunkbell/core/registration/child';
import { officeRoutes } from '@bunkbell/core/registration/office-routes';
import type { RegistrationFilter } from '@bunkbell/core/registration/office-schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { ListScreen } from '../../../components/common';
import { describeSession } from '../../../components/sessions/describe-session';
import { SessionSelect } from '../../../components/sessions/SessionSelect';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useHasRole } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useApiList, useApiQuery } from '../../../services/api-hooks';
import { downloadFile } from '../../../services/files';
import { selectOfficeSession } from '../../../services/sessions';
import { useIsWide } from '../../../theme/theme';
import { BulkActions } from './BulkActions';
import { RegistrationFilters } from './RegistrationFilters';
import { openRegistration, RegistrationListRow, useRegistrationColumns } from './RegistrationRows';
import { SummaryTiles } from './SummaryTiles';
import { WaitlistOffer } from './WaitlistOffer';

function useHeaderActions(session: Session, filter: RegistrationFilter) {
  const t = useStrings('registration');
  const isWide = useIsWide();
  const canRegister = useHasRole('coordinator') && (session.status === 'open' || session.status === 'running');
  // A phone's header has room for two actions.
  const canInvite = useHasRole('admin') && (isWide || !canRegister);
  const fileName = t('office.exportFileName', { date: session.startDate });
  return [
    {
      icon: 'download-outline',
      label: t('office.export'),
      onPress: () => downloadFile(officeRoutes.exportRegistrations, filter, fileName),
    } as const,
    canRegister &&
      ({
        icon: 'add',
        label: t('lateArrival.title'),
        primary: !canInvite,
        onPress: () => openScreen('LateArrival', { sessionId: session.id }),
      } as const),
    canInvite &&
      ({
        icon: 'person-add',
        label: t('office.invite'),
        primary: true,
        onPress: () => openScreen('People', { invite: 'parent' }),
      } as const),
  ];
}

export function RegistrationList({ session, sessions }: { session: Session; sessions: Session[] }) {
  const t = useStrings('registration');
  const isCoordinator = useHasRole('coordinator');
  const [filter, setFilter] = useState<RegistrationFilter>({ sessionId: session.id, search: '' });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const summary = useApiQuery(officeRoutes.getRegistrationSummary, { sessionId: session.id }).data;
  const rows = useApiList(officeRoutes.listRegistrations, { ...filter, search: useDebouncedValue(filter.search) });
  const columns = useRegistrationColumns(session);
  const actions = useHeaderActions(session, filter);

  // A bulk action reaches only rows that are listed, never ones that a filter has hidden since.
  const selectedRows = rows.data?.filter((row) => selectedIds.includes(row.id)) ?? [];
  const updateFilter = (changes: Partial<RegistrationFilter>) => setFilter({ ...filter, ...changes });
  const emptyKind = filter.search || filter.status || filter.missing ? 'noMatches' : 'empty';

  return (
    <ListScreen
      title={t('office.title')}
      subtitle={describeSession(session)}
      actions={actions}
      query={rows}
      getKey={(row) => row.id}
      renderItem={(row) => <RegistrationListRow row={row} session={session} />}
      table={{ columns, onPressRow: openRegistration }}
      selection={
        isCoordinator
          ? {
              isSelected: (row) => selectedIds.includes(row.id),
              onToggle: (row) => setSelectedIds(xor(selectedIds, [row.id])),
              getName: (row) => getFullName(row.child),
            }
          : undefined
      }
      empty={{ icon: 'clipboard', title: t(`office.${emptyKind}.title`), text: t(`office.${emptyKind}.text`) }}
      footer={
        selectedRows.length > 0 && (
          <BulkActions rows={rows.data ?? []} selectedRows={selectedRows} onSelect={setSelectedIds} />
        )
      }
    >
      <SessionSelect hidesLabel sessions={sessions} value={session.id} onChange={selectOfficeSession} />
      <SummaryTiles session={session} summary={summary} onFilter={updateFilter} />
      <WaitlistOffer offers={summary?.waitlistOffers ?? []} />
      <RegistrationFilters filter={filter} statusCounts={summary?.statusCounts ?? []} onChange={updateFilter} />
    </ListScreen>
  );
}
