import { getDoseState, isDoseLate, type Dose, type DoseState } from '@bunkbell/core/medical/doses';
import { getOccurredAt, type DoseRecord } from '@bunkbell/core/medical/facts';
import { getOrderTitle } from '@bunkbell/core/medical/orders';
import type { Patient } from '@bunkbell/core/medical/patients';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/useStrings';
import { useIsUnsent } from '../../services/medical';
import type { Tone } from '../../theme/colors';
import { Column, Icon, joinDetails, Pill, Row, Text, type IconName } from '../common';
import { useMedicalText } from './useMedicalText';

export const STATE_STYLES: Record<DoseState, { tone: Tone; icon: IconName }> = {
  upcoming: { tone: 'brand', icon: 'time' },
  due: { tone: 'info', icon: 'time' },
  given: { tone: 'good', icon: 'checkmark-circle' },
  refused: { tone: 'warning', icon: 'hand-left' },
  missed: { tone: 'danger', icon: 'close-circle' },
};

export interface DoseProps {
  patient: Patient;
  dose: Dose;
  now: string;
}

export function DoseStatePill({ dose, now }: Omit<DoseProps, 'patient'>) {
  const t = useStrings('medical');
  const { describeState } = useMedicalText();
  const state = getDoseState(dose, now);
  if (state === 'due' && isDoseLate(dose, now)) return <Pill tone="warning" icon="time" label={t('states.late')} />;
  if (state === 'due' || state === 'upcoming') return null;
  return <Pill {...STATE_STYLES[state]} label={describeState(dose, state)} />;
}

export function DoseSummary({ patient, dose, now }: DoseProps) {
  const { describeDueTime, describeLastGiven, describeInstructions } = useMedicalText();
  const instructions = describeInstructions(dose.order);
  return (
    <Column gap="none">
      <Row wrap gap="sm" style={styles.title}>
        <Text variant="heading">{getOrderTitle(dose.order)}</Text>
        <DoseStatePill dose={dose} now={now} />
      </Row>
      <Text variant="small" color="softText">
        {joinDetails(describeDueTime(dose), describeLastGiven(patient, dose.order))}
      </Text>
      {instructions !== '' && <Text variant="small">{instructions}</Text>}
    </Column>
  );
}

function DoseEntry({ dose, record }: { dose: Dose; record: DoseRecord }) {
  const t = useStrings('medical');
  const { describeState, describeEntryTime, formatDayTime } = useMedicalText();
  const isUnsent = useIsUnsent(record.id);
  const { tone, icon } = STATE_STYLES[record.outcome];
  const outcome = describeState(dose, record.outcome);
  const remarks = joinDetails(record.note, describeEntryTime(record), isUnsent && t('notSent'));
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} color={tone} size={16} />
      <Column grow gap="none">
        <Text variant="smallStrong" color={tone}>
          {t('dose.entry', { outcome, time: formatDayTime(getOccurredAt(record)), name: record.byUserName })}
        </Text>
        {remarks !== '' && (
          <Text variant="small" color="softText">
            {remarks}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** Every record of the dose, so that a `given` under a later outcome stays visible. */
export function DoseEntries({ dose, records = dose.records }: { dose: Dose; records?: DoseRecord[] }) {
  return records.map((record) => <DoseEntry key={record.id} dose={dose} record={record} />);
}

const styles = StyleSheet.create({ title: { rowGap: 0 } });
