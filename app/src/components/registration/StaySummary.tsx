import { countDaysBetween } from '@bunkbell/core/common/dates';
import { hasBalanceToShow, isCurrentRegistration } from '@bunkbell/core/registration/family-overview';
import type { FamilyRegistration } from '@bunkbell/core/registration/schemas';
import { clamp } from 'es-toolkit/math';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useFamilyBalance } from '../../services/billing';
import { BalancePill } from '../billing/BalancePill';
import { Column, joinDetails, Pill, ProgressBar, Row, Text } from '../common';
import { RegistrationStatusPill } from './RegistrationStatusPill';

const DAYS_PER_WEEK = 7;

function StayProgress({ session: { startDate, endDate } }: Pick<FamilyRegistration, 'session'>) {
  const t = useStrings('registration');
  const { formatDate, getToday } = useFormatters();
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const day = clamp(countDaysBetween(startDate, getToday()) + 1, 1, dayCount);
  const dayLabel = t('stay.day', { day, dayCount });
  const homeDate = formatDate(endDate, dayCount - day < DAYS_PER_WEEK ? 'weekday' : 'dayMonth');
  return (
    <Column gap="xs">
      <ProgressBar value={day} total={dayCount} label={dayLabel} />
      <Text variant="small" color="softText">
        {joinDetails(dayLabel, day === dayCount ? t('stay.homeToday') : t('stay.homeOn', { date: homeDate }))}
      </Text>
    </Column>
  );
}

/** Where a registration stands: its status, balance, group and room, and the progress of a stay under way. */
export function StaySummary({ registration }: { registration: FamilyRegistration }) {
  const t = useStrings('registration');
  const { status, waitlistPosition, groupName, roomName } = registration;
  const allocation = isCurrentRegistration(registration) && joinDetails(groupName, roomName);
  // The family's balance adds what is overdue, once it has loaded.
  const balance = useFamilyBalance().data?.items.find((item) => item.registrationId === registration.id);
  return (
    <>
      <Row wrap gap="sm">
        <RegistrationStatusPill status={status} />
        {waitlistPosition !== null && <Pill label={t('stay.waitlistPosition', { position: waitlistPosition })} />}
        {hasBalanceToShow(registration) && <BalancePill balance={balance ?? registration} />}
        {allocation ? <Pill label={allocation} /> : null}
      </Row>
      {status === 'checkedIn' && <StayProgress session={registration.session} />}
    </>
  );
}
