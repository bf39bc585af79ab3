import { Card, Checkbox, Notice } from '../../../components/common';
import { MedicalFields } from '../../../components/medical/MedicalFields';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';
import type { StepProps } from './useRegistrationForm';

export function MedicalStep({ form }: StepProps) {
  const t = useStrings('registration');
  const { formatInstantDate } = useFormatters();
  const { updatedAt } = form.values.medical;
  return (
    <>
      {updatedAt ? (
        <Notice tone="warning" icon="time" text={t('medical.onRecord', { date: formatInstantDate(updatedAt) })} />
      ) : (
        <Notice icon="lock-closed" text={t('medical.privacy')} />
      )}
      <MedicalFields bindField={form.bindField} />
      {updatedAt !== null && (
        <Card>
          <Checkbox label={t('medical.confirm')} {...form.bindField('isMedicalConfirmed')} />
        </Card>
      )}
    </>
  );
}
