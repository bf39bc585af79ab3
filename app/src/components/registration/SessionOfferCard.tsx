import { countAvailablePlaces, type Session } from '@bunkbell/core/sessions/schemas';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { Card, Column, IconTile, Pill, ProgressBar, Row, Text } from '../common';
import { describeSession } from '../sessions/describe-session';

/** An open session as a parent sees it: dates, ages, price and places left. */
export function SessionOfferCard({ session, onPress }: { session: Session; onPress?: () => void }) {
  const t = useStrings('registration');
  const { formatDateRange, formatMoney } = useFormatters();
  const placeCount = countAvailablePlaces(session);
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile name="bonfire" tone="warning" />
        <Column grow gap="none">
          <Text variant="strong">{session.name}</Text>
          <Text variant="small" color="softText">
            {formatDateRange(session.startDate, session.endDate)}
          </Text>
        </Column>
        {session.feeMinor > 0 && <Text variant="strong">{formatMoney(session.feeMinor)}</Text>}
      </Row>
      {session.description !== '' && <Text color="softText">{session.description}</Text>}
      <ProgressBar value={session.capacity - placeCount} total={session.capacity} label={t('office.placesTaken')} />
      <Row wrap gap="sm">
        {placeCount > 0 ? (
          <Pill tone="good" label={t('session.placesLeft', { count: placeCount })} />
        ) : (
          <Pill tone="warning" icon="hourglass" label={t('session.waitlistOnly')} />
        )}
        <Pill label={describeSession(session)} />
      </Row>
    </Card>
  );
}
