import { getOccurredAt, type ClinicVisit } from '@bunkbell/core/medical/facts';
import { useStrings } from '../../i18n/useStrings';
import { useIsUnsent } from '../../services/medical';
import { Column, joinDetails, Pill, Text } from '../common';
import { useMedicalText } from './useMedicalText';

/** Everything about a visit but its complaint, which is the caller's title. */
export function VisitDetails({ visit }: { visit: ClinicVisit }) {
  const t = useStrings('medical');
  const { formatDayTime, describeEntryTime } = useMedicalText();
  const isUnsent = useIsUnsent(visit.id);
  return (
    <Column gap="xs">
      {visit.treatment !== '' && <Text>{visit.treatment}</Text>}
      <Text variant="small" color="softText">
        {joinDetails(
          visit.byUserName,
          formatDayTime(getOccurredAt(visit)),
          describeEntryTime(visit),
          isUnsent && t('notSent'),
        )}
      </Text>
      {visit.parentsInformed ? (
        <Pill tone="good" icon="call" label={t('clinic.told')} />
      ) : (
        <Pill label={t('clinic.notTold')} />
      )}
    </Column>
  );
}
