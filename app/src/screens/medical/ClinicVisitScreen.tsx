import { getOccurredAt, visitFormSchema, type ClinicVisit } from '@bunkbell/core/medical/facts';
import type { Patient } from '@bunkbell/core/medical/patients';
import { isNoneAnswer } from '@bunkbell/core/medical/profile';
import {
  Button,
  Card,
  Checkbox,
  Chip,
  Notice,
  Row,
  Screen,
  showToast,
  TextField,
  TimeField,
} from '../../components/common';
import { PatientHeader } from '../../components/medical/PatientHeader';
import { PatientLoader } from '../../components/medical/PatientLoader';
import { useOccurrenceTime } from '../../components/medical/useOccurrenceTime';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useForm } from '../../hooks/useForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../i18n/useStrings';
import { goBack, useScreenParams } from '../../navigation/navigate';
import { useMedicalRecorder } from '../../services/medical';

function VisitForm({ patient, amendedVisit }: { patient: Patient; amendedVisit?: ClinicVisit }) {
  const t = useStrings('medical');
  const { recordVisit } = useMedicalRecorder();
  const { initialTime, toDelayMinutes } = useOccurrenceTime(amendedVisit && getOccurredAt(amendedVisit));
  const correctsId = amendedVisit?.correctsId ?? amendedVisit?.id;
  const form = useForm({
    schema: visitFormSchema,
    initialValues: {
      complaint: amendedVisit?.complaint ?? '',
      treatment: amendedVisit?.treatment ?? '',
      parentsInformed: amendedVisit?.parentsInformed ?? false,
      // The time is held under `delayMinutes`, so that the schema's error reaches its field.
      delayMinutes: initialTime,
    },
    toInput: (values) => ({ ...values, correctsId, delayMinutes: toDelayMinutes(values.delayMinutes) }),
    onSubmit: async (fields) => {
      await recordVisit(patient, fields, amendedVisit);
      showToast(t('clinic.saved'));
      goBack();
    },
  });
  useUnsavedChangesGuard(form);
  const { conditions } = patient.profile;
  const { complaint } = form.values;
  const commonComplaints: string[] = Object.values(t('clinic.complaints', { returnObjects: true }));

  return (
    <Screen
      gradient="medical"
      title={t(amendedVisit ? 'clinic.amend' : 'clinic.log')}
      subtitle={amendedVisit && t('clinic.amendHint')}
      banner={<SyncBanner />}
      footer={<Button grow label={t('clinic.submit')} onPress={form.submitForm} />}
    >
      <Card>
        <PatientHeader patient={patient} />
        {conditions !== '' && !isNoneAnswer(conditions) && <Notice icon="pulse" text={conditions} />}
      </Card>
      <TextField lineCount={2} label={t('clinic.complaint')} {...form.bindField('complaint')} />
      {(complaint === '' || commonComplaints.includes(complaint)) && (
        <Row wrap gap="sm">
          {commonComplaints.map((label) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === complaint}
              onPress={() => form.bindField('complaint').onChange(label === complaint ? '' : label)}
            />
          ))}
        </Row>
      )}
      <TextField lineCount={3} label={t('clinic.treatment')} {...form.bindField('treatment')} />
      <TimeField label={t('time')} {...form.bindField('delayMinutes')} />
      <Checkbox label={t('clinic.parentsInformed')} {...form.bindField('parentsInformed')} />
    </Screen>
  );
}

export default function ClinicVisitScreen() {
  const { childId, visitId } = useScreenParams<'ClinicVisit'>();
  return (
    <PatientLoader childId={childId}>
      {(patient) => <VisitForm patient={patient} amendedVisit={patient.visits.find(({ id }) => id === visitId)} />}
    </PatientLoader>
  );
}
