import { getDoseState } from '@bunkbell/core/medical/doses';
import type { DoseOutcome } from '@bunkbell/core/medical/facts';
import { getOrderTitle } from '@bunkbell/core/medical/orders';
import { getFullName } from '@bunkbell/core/registration/child';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/useStrings';
import { useMedicalRecorder } from '../../services/medical';
import { Button, Card, Column, IconButton, Notice, Row, Text } from '../common';
import { ChildAvatar } from '../registration/ChildAvatar';
import { DoseEntries, DoseStatePill, DoseSummary, type DoseProps } from './DoseParts';
import type { DoseSelection } from './DoseSheet';
import { PatientFlags, PatientHeader } from './PatientHeader';
import { useGiveCheck } from './useGiveCheck';
import { useMedicalText } from './useMedicalText';

interface DoseCardProps extends DoseProps {
  onSelect: (selection: DoseSelection) => void;
}

function DoseWarnings({ patient, dose, now }: DoseProps) {
  const warnings = useGiveCheck(patient, dose).listWarnings(now);
  return warnings.length > 0 && <Notice tone="warning" text={warnings.join('\n')} />;
}

function DoseActions({ patient, dose, onSelect }: DoseCardProps) {
  const t = useStrings('medical');
  const { recordDose } = useMedicalRecorder();
  const { confirmGive } = useGiveCheck(patient, dose);
  const subject = { drug: dose.order.drug, name: getFullName(patient) };
  const openSheet = (outcome?: DoseOutcome) => onSelect({ dose, outcome });
  const giveProps = {
    compact: true,
    grow: true,
    variant: 'good',
    icon: 'checkmark',
    label: t('dose.give'),
    accessibilityLabel: t('dose.giveFor', subject),
  } as const;

  async function giveDose(): Promise<void> {
    if (await confirmGive())
      await recordDose(patient, dose, { outcome: 'given', note: '', correctsId: null, delayMinutes: 0 });
  }

  if (dose.records.length > 0) {
    return (
      <Row>
        <Column grow gap="xs">
          <DoseEntries dose={dose} />
        </Column>
        <Button compact variant="outline" label={t('dose.correct')} onPress={() => openSheet()} />
      </Row>
    );
  }
  if (!dose.dueAt) return <Button {...giveProps} onPress={() => openSheet('given')} />;
  return (
    <Row wrap gap="sm">
      <Button {...giveProps} onPress={giveDose} style={styles.give} />
      <Row wrap gap="sm" style={styles.otherOutcomes}>
        {(['refused', 'missed'] as const).map((outcome) => (
          <Button
            key={outcome}
            grow
            compact
            variant="outline"
            label={t(`states.${outcome}`)}
            accessibilityLabel={t('dose.outcomeFor', { ...subject, outcome: t(`states.${outcome}`) })}
            onPress={() => openSheet(outcome)}
          />
        ))}
      </Row>
    </Row>
  );
}

/** A dose that can be given now. */
export function DoseCard({ hidesPatient, ...props }: DoseCardProps & { hidesPatient?: boolean }) {
  const t = useStrings('medical');
  const { patient, dose, onSelect } = props;
  const isUnrecorded = dose.records.length === 0;
  return (
    <Card>
      {!hidesPatient && <PatientHeader opensRecord patient={patient} />}
      <Row gap="none">
        <Column grow>
          <DoseSummary {...props} />
        </Column>
        {isUnrecorded && dose.dueAt !== null && (
          <IconButton
            icon="create-outline"
            label={t('dose.noteFor', { drug: dose.order.drug, name: getFullName(patient) })}
            onPress={() => onSelect({ dose, outcome: 'given' })}
          />
        )}
      </Row>
      {isUnrecorded && <DoseWarnings {...props} />}
      <DoseActions {...props} />
    </Card>
  );
}

/** A missed, upcoming or recorded dose. */
export function CompactDoseCard(props: DoseCardProps) {
  const { patient, dose, now, onSelect } = props;
  const { describeDueTime } = useMedicalText();
  return (
    <Card onPress={() => onSelect({ dose })}>
      <Row>
        <ChildAvatar child={patient} size={44} />
        <Column grow gap="xs">
          <Row wrap gap="sm">
            <Text variant="strong">{getFullName(patient)}</Text>
            <PatientFlags patient={patient} />
          </Row>
          <Text variant="small" color="softText">
            {[getOrderTitle(dose.order), describeDueTime(dose)].join('\n')}
          </Text>
          <DoseEntries dose={dose} />
        </Column>
        {dose.records.length === 0 && <DoseStatePill dose={dose} now={now} />}
      </Row>
      {getDoseState(dose, now) === 'missed' && <DoseWarnings {...props} />}
    </Card>
  );
}

// Refused and Missed wrap as a pair on a narrow screen.
const styles = StyleSheet.create({ give: { flexGrow: 8 }, otherOutcomes: { flexGrow: 1, maxWidth: '100%' } });
