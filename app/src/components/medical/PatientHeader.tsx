import type { Patient } from '@bunkbell/core/medical/patients';
import { getFullName } from '@bunkbell/core/registration/child';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { Column, Pill, Row, Text, Touchable } from '../common';
import { ChildAvatar } from '../registration/ChildAvatar';
import { AllergyFlag } from './AllergyFlag';
import { useMedicalText } from './useMedicalText';

/** Pills for a wrapping row. */
export function PatientFlags({ patient: { profile, status } }: { patient: Patient }) {
  const t = useStrings('medical');
  return (
    <>
      {profile.allergies?.length ? <AllergyFlag allergies={profile.allergies} /> : null}
      {!profile.allergies && <Pill tone="warning" icon="help-circle" label={t('allergiesUnknown')} />}
      {status !== 'checkedIn' && <Pill label={t(`absent.${status}`)} />}
    </>
  );
}

/** Photo, name, date of birth and allergies: what a medic checks before treating a child. */
export function PatientHeader({ patient, opensRecord }: { patient: Patient; opensRecord?: boolean }) {
  const { describePatient } = useMedicalText();
  const content = (
    <Row>
      <ChildAvatar child={patient} size={44} />
      <Row grow wrap gap="xs">
        <Column gap="none" style={styles.identity}>
          <Text variant="strong">{getFullName(patient)}</Text>
          <Text variant="small" color="softText">
            {describePatient(patient)}
          </Text>
        </Column>
        <PatientFlags patient={patient} />
      </Row>
    </Row>
  );
  if (!opensRecord) return content;
  return <Touchable onPress={() => openScreen('MedicalRecord', { childId: patient.id })}>{content}</Touchable>;
}

const styles = StyleSheet.create({ identity: { flexGrow: 1, maxWidth: '100%' } });
