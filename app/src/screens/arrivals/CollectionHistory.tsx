import type { StayDetail } from '@bunkbell/core/arrivals/schemas';
import { CardList, joinDetails, ListRow, Section, Text } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';

export function CollectionHistory({ stay }: { stay: StayDetail }) {
  const t = useStrings('arrivals');
  const { formatInstant } = useFormatters();
  if (stay.collections.length === 0) return null;
  return (
    <Section title={t('stay.collections')}>
      <CardList>
        {stay.collections.map(({ id, collectorName, releasedByName, reason, at }) => (
          <ListRow
            key={id}
            icon="home"
            tone={reason === null ? 'good' : 'warning'}
            title={t('collectedBy', { name: collectorName })}
            subtitle={joinDetails(t('releasedBy', { name: releasedByName }), formatInstant(at))}
          >
            {reason !== null && (
              <Text variant="small" color="warning">
                {t('reason', { reason })}
              </Text>
            )}
          </ListRow>
        ))}
      </CardList>
    </Section>
  );
}
