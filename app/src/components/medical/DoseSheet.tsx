import type { Dose } from '@bunkbell/core/medical/doses';
import { DOSE_OUTCOMES, doseFormSchema, prnDoseFormSchema, type DoseOutcome } from '@bunkbell/core/medical/facts';
import type { Patient } from '@bunkbell/core/medical/patients';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useMedicalRecorder } from '../../services/medical';
import { FormSheet } from '../accounts/FormSheet';
import { Divider, Field, Segmented, showToast, TextField, TimeField } from '../common';
import { DoseEntries, DoseSummary, type DoseProps } from './DoseParts';
import { PatientHeader } from './PatientHeader';
import { useGiveCheck } from './useGiveCheck';
import { useMedicalText } from './useMedicalText';
import { useOccurrenceTime } from './useOccurrenceTime';

export interface DoseSelection {
  dose: Dose;
  outcome?: DoseOutcome;
}

function listOutcomeChoices({ dueAt, records }: Dose): DoseOutcome[] {
  const currentOutcome = records.at(-1)?.outcome;
  if (!dueAt) return [currentOutcome === 'given' ? 'missed' : 'given'];
  return DOSE_OUTCOMES.filter((outcome) => outcome !== currentOutcome);
}

function DoseForm({ patient, dose, now, outcome, onClose }: DoseProps & DoseSelection & { onClose: () => void }) {
  const t = useStrings('medical');
  const { describeState } = useMedicalText();
  const { recordDose } = useMedicalRecorder();
  const { confirmGive } = useGiveCheck(patient, dose);
  const { initialTime, toDelayMinutes } = useOccurrenceTime();
  // Fixed at opening: another medic's record that arrives meanwhile is shown, but this entry does not correct it.
  const [openedDose] = useState(dose);
  const outcomeChoices = listOutcomeChoices(openedDose);
  const correctsId = openedDose.records[0]?.id ?? null;
  const isNewPrnDose = !dose.dueAt && !correctsId;

  const form = useForm({
    schema: isNewPrnDose ? prnDoseFormSchema : doseFormSchema,
    // The time is held under `delayMinutes`, so that the schema's error reaches its field.
    initialValues: { outcome: outcome ?? outcomeChoices[0] ?? 'given', note: '', delayMinutes: initialTime },
    toInput: (values) => ({ ...values, correctsId, delayMinutes: toDelayMinutes(values.delayMinutes) }),
    onSubmit: async (fields) => {
      if (fields.outcome === 'given' && !(await confirmGive(fields.delayMinutes))) return;
      await recordDose(patient, dose, fields);
      onClose();
      showToast(
        t('dose.saved', {
          drug: dose.order.drug,
          name: patient.firstName,
          outcome: describeState(dose, fields.outcome),
        }),
      );
    },
  });
  const noteProps = correctsId
    ? { label: t('dose.correctionReason'), hint: t('dose.correctionHint') }
    : { label: t(isNewPrnDose ? 'dose.prnReason' : 'dose.note'), optional: !isNewPrnDose };

  return (
    <FormSheet
      title={t(correctsId ? 'dose.correctTitle' : 'dose.recordTitle')}
      submitLabel={t('dose.submit', { outcome: describeState(dose, form.values.outcome).toLowerCase() })}
      form={form}
      onClose={onClose}
    >
      <PatientHeader patient={patient} />
      <DoseSummary patient={patient} dose={dose} now={now} />
      <DoseEntries dose={dose} />
      <Divider />
      {outcomeChoices.length > 1 && (
        <Field label={t('dose.outcome')}>
          <Segmented
            options={outcomeChoices.map((value) => ({ value, label: describeState(dose, value) }))}
            {...form.bindField('outcome')}
          />
        </Field>
      )}
      <TextField lineCount={2} {...noteProps} {...form.bindField('note')} />
      <TimeField label={t('time')} {...form.bindField('delayMinutes')} />
    </FormSheet>
  );
}

interface DoseSheetProps {
  patients: Patient[];
  selection: DoseSelection;
  now: string;
  onClose: () => void;
}

/** Records or corrects the selected dose, and follows changes to it while open. */
export function DoseSheet({ patients, selection, ...formProps }: DoseSheetProps) {
  const patient = patients.find(({ id }) => id === selection.dose.order.childId);
  if (!patient) return null;
  const order = patient.orders.find(({ id }) => id === selection.dose.order.id) ?? selection.dose.order;
  const dose = patient.doses.find(({ key }) => key === selection.dose.key) ?? { ...selection.dose, order };
  return <DoseForm patient={patient} dose={dose} outcome={selection.outcome} {...formProps} />;
}
