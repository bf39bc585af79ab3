import { getBalanceState } from '@bunkbell/core/billing/balance-state';
import { getFullName, isOutsideAgeRange } from '@bunkbell/core/registration/child';
import { hasBalanceToShow } from '@bunkbell/core/registration/family-overview';
import type { RegistrationRow } from '@bunkbell/core/registration/office-schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { Amount } from '../../../components/billing/Amount';
import { BalancePill } from '../../../components/billing/BalancePill';
import { joinDetails, ListRow, Pill, Row, Text, type TableColumn } from '../../../components/common';
import { ChildAvatar } from '../../../components/registration/ChildAvatar';
import { RegistrationStatusPill } from '../../../components/registration/RegistrationStatusPill';
import { useHasRole } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { MedicalStatePill } from './MedicalStatePill';

export function openRegistration({ id }: { id: string }): void {
  openScreen('RegistrationDetail', { registrationId: id });
}

function StatusCell({ row }: { row: RegistrationRow }) {
  const t = useStrings('registration');
  return (
    <Row wrap gap="xs">
      <RegistrationStatusPill status={row.status} />
      {row.waitlistPosition !== null && <Pill label={t('office.position', { position: row.waitlistPosition })} />}
    </Row>
  );
}

function BalanceCell({ row }: { row: RegistrationRow }) {
  if (!hasBalanceToShow(row)) return null;
  return getBalanceState(row) === 'owing' ? <Amount amountMinor={row.balanceMinor} /> : <BalancePill balance={row} />;
}

export function useRegistrationColumns(session: Session): TableColumn<RegistrationRow>[] {
  const t = useStrings('registration');
  const isCoordinator = useHasRole('coordinator');
  const medicalColumn: TableColumn<RegistrationRow> = {
    title: t('medical.title'),
    flex: 1.3,
    renderCell: ({ isMedicalComplete }) => <MedicalStatePill isComplete={isMedicalComplete === true} />,
  };
  return [
    {
      title: t('child.title'),
      flex: 2.4,
      renderCell: ({ child }) => (
        <Row>
          <ChildAvatar child={child} size={32} />
          <Text variant="strong">{getFullName(child)}</Text>
        </Row>
      ),
    },
    {
      title: t('office.age'),
      flex: 1.3,
      renderCell: ({ age }) => (
        <Row wrap gap="sm">
          <Text>{age}</Text>
          {isOutsideAgeRange(age, session) && <Pill tone="warning" label={t('office.outOfRange')} />}
        </Row>
      ),
    },
    { title: t('common:role.parent'), flex: 1.8, renderCell: ({ parent }) => parent.name },
    { title: t('office.status'), flex: 1.6, renderCell: (row) => <StatusCell row={row} /> },
    ...(isCoordinator ? [medicalColumn] : []),
    { title: t('child.balance'), flex: 2.1, alignsRight: true, renderCell: (row) => <BalanceCell row={row} /> },
  ];
}

export function RegistrationListRow({ row, session }: { row: RegistrationRow; session: Session }) {
  const t = useStrings('registration');
  const isLive = row.status !== 'cancelled';
  return (
    <ListRow
      title={getFullName(row.child)}
      subtitle={joinDetails(t('child.age', { age: row.age }), row.parent.name)}
      trailing={row.status !== 'waitlisted' && <BalanceCell row={row} />}
      onPress={() => openRegistration(row)}
    >
      <Row wrap gap="xs">
        <StatusCell row={row} />
        {isLive && isOutsideAgeRange(row.age, session) && <Pill tone="warning" label={t('office.outsideAges')} />}
        {isLive && row.isMedicalComplete === false && (
          <Pill tone="danger" icon="medkit" label={t('office.noMedical')} />
        )}
      </Row>
    </ListRow>
  );
}
