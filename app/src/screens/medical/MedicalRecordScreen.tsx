import { getAlertKey } from '@bunkbell/core/medical/dose-checks';
import { listPatientDoses, listUnseenChanges, type Patient } from '@bunkbell/core/medical/patients';
import { buildRound } from '@bunkbell/core/medical/round';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { getFullName } from '@bunkbell/core/registration/child';
import { useState } from 'react';
import { Button, Column, GlassCard, Pill, Row, Screen, Segmented, Text } from '../../components/common';
import { CompactDoseCard, DoseCard } from '../../components/medical/DoseCard';
import { DoseSheet, type DoseSelection } from '../../components/medical/DoseSheet';
import { MedicalBanner } from '../../components/medical/MedicalBanner';
import { PatientFlags } from '../../components/medical/PatientHeader';
import { PatientLoader } from '../../components/medical/PatientLoader';
import { AlertCard, ChangeCard } from '../../components/medical/ReviewCards';
import { useMedicalText } from '../../components/medical/useMedicalText';
import { ChildAvatar } from '../../components/registration/ChildAvatar';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { downloadFile } from '../../services/files';
import { getCorrectedNow, useNow } from '../../services/sync';
import { RecordDetails } from './RecordDetails';
import { RecordOrders } from './RecordOrders';
import { RecordTimeline } from './RecordTimeline';

const TABS = ['details', 'medication', 'timeline'] as const;

function RecordHero({ patient }: { patient: Patient }) {
  const t = useStrings('medical');
  const { describePatient } = useMedicalText();
  return (
    <GlassCard>
      <Row gap="lg">
        <ChildAvatar child={patient} size={64} />
        <Column grow gap="xs">
          <Text variant="figure" color="white">
            {getFullName(patient)}
          </Text>
          <Text variant="small" color="softWhite">
            {describePatient(patient)}
          </Text>
          <Row wrap gap="xs">
            {patient.profile.allergies?.length === 0 && <Pill tone="good" label={t('record.noAllergies')} />}
            <PatientFlags patient={patient} />
          </Row>
        </Column>
      </Row>
    </GlassCard>
  );
}

function MedicalRecord({ patient }: { patient: Patient }) {
  const t = useStrings('medical');
  const now = useNow();
  const [openedAt] = useState(getCorrectedNow);
  const [tab, setTab] = useState<(typeof TABS)[number]>('details');
  const [selection, setSelection] = useState<DoseSelection>();
  const { due, missed } = buildRound(listPatientDoses(patient, now), now, openedAt);
  const childId = patient.id;
  const chartFileName = t('record.chartFile', { name: getFullName(patient) });
  const doseProps = { patient, now, onSelect: setSelection };

  return (
    <Screen
      gradient="medical"
      title={t('record.title')}
      hero={<RecordHero patient={patient} />}
      banner={<MedicalBanner />}
      actions={[
        {
          icon: 'print-outline',
          label: t('record.chart'),
          onPress: () => downloadFile(medicalRoutes.exportChildChart, { id: childId }, chartFileName),
        },
        { icon: 'create-outline', label: t('common:edit'), onPress: () => openScreen('MedicalEdit', { childId }) },
      ]}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={t('order.add')}
            onPress={() => openScreen('MedicationOrder', { childId })}
          />
          <Button grow label={t('clinic.log')} onPress={() => openScreen('ClinicVisit', { childId })} />
        </>
      }
    >
      {patient.alerts.map((alert) => (
        <AlertCard key={getAlertKey(alert)} hidesPatient patient={patient} alert={alert} />
      ))}
      {due.map((dose) => (
        <DoseCard key={dose.key} hidesPatient dose={dose} {...doseProps} />
      ))}
      {missed.map((dose) => (
        <CompactDoseCard key={dose.key} dose={dose} {...doseProps} />
      ))}
      <Segmented
        options={TABS.map((value) => ({ value, label: t(`record.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'details' &&
        listUnseenChanges(patient).map((change) => (
          <ChangeCard key={change.id} hidesPatient patient={patient} change={change} />
        ))}
      {tab === 'details' && <RecordDetails patient={patient} />}
      {tab === 'medication' && <RecordOrders patient={patient} onSelect={setSelection} />}
      {tab === 'timeline' && <RecordTimeline {...doseProps} />}
      {selection && (
        <DoseSheet patients={[patient]} selection={selection} now={now} onClose={() => setSelection(undefined)} />
      )}
    </Screen>
  );
}

export default function MedicalRecordScreen() {
  const { childId } = useScreenParams<'MedicalRecord'>();
  return <PatientLoader childId={childId}>{(patient) => <MedicalRecord patient={patient} />}</PatientLoader>;
}
