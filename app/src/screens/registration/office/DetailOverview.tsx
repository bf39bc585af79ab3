import { hasBalanceToShow } from '@bunkbell/core/registration/family-overview';
import type { RegistrationDetail } from '@bunkbell/core/registration/office-schemas';
import { Amount } from '../../../components/billing/Amount';
import { BalancePill } from '../../../components/billing/BalancePill';
import { Card, CardList, Column, joinDetails, ListRow, Pill, Row, Text } from '../../../components/common';
import { ChildAvatar } from '../../../components/registration/ChildAvatar';
import { RegistrationStatusPill } from '../../../components/registration/RegistrationStatusPill';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasRole } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { MedicalStatePill } from './MedicalStatePill';

export function DetailOverview({ detail }: { detail: RegistrationDetail }) {
  const t = useStrings('registration');
  const { formatDate } = useFormatters();
  const isCoordinator = useHasRole('coordinator');
  const isAdmin = useHasRole('admin');
  const { child, age, status, waitlistPosition, isMedicalComplete, care } = detail;
  const allocation = joinDetails(care?.groupName, care?.roomName);
  return (
    <>
      <Card>
        <Row gap="lg">
          <ChildAvatar child={child} size={72} />
          <Column grow gap="xs">
            <Text variant="heading">
              {joinDetails(t('child.age', { age }), child.gender && t(`common:gender.${child.gender}`))}
            </Text>
            <Text variant="small" color="softText">
              {t('child.born', { date: formatDate(child.dob) })}
            </Text>
            <Row wrap gap="xs">
              <RegistrationStatusPill status={status} />
              {waitlistPosition !== null && <Pill label={t('stay.waitlistPosition', { position: waitlistPosition })} />}
              {allocation !== '' && <Pill label={allocation} />}
            </Row>
          </Column>
        </Row>
      </Card>
      <CardList>
        {isMedicalComplete !== null && (
          <ListRow
            icon="medkit"
            tone={isMedicalComplete ? 'good' : 'warning'}
            title={t('medical.title')}
            trailing={<MedicalStatePill isComplete={isMedicalComplete} />}
          />
        )}
        <ListRow
          icon="wallet"
          tone="good"
          title={t('child.balance')}
          trailing={hasBalanceToShow(detail) ? <BalancePill balance={detail} /> : <Amount amountMinor={0} />}
          onPress={isAdmin ? () => openScreen('RegistrationLedger', { registrationId: detail.id }) : undefined}
        />
        {isCoordinator && status !== 'waitlisted' && status !== 'cancelled' && (
          <ListRow
            icon="car"
            tone="info"
            title={t('detail.stay')}
            onPress={() => openScreen('Stay', { registrationId: detail.id })}
          />
        )}
      </CardList>
    </>
  );
}
