import { NONE_ANSWER } from '@bunkbell/core/medical/profile';
import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { Button, Chip, Column, Divider, FieldError, IconButton, Row, TextField } from '../common';
import { listCommonAllergies, toMedicalInput, type BindMedicalField } from './medical-form';
import { QuestionCard } from './QuestionCard';

interface MedicalFieldsProps {
  bindField: BindMedicalField;
}

function AllergiesQuestion({ bindField }: MedicalFieldsProps) {
  const t = useStrings('medical');
  const none = bindField('medical.hasNoAllergies');
  const quickPicks = bindField('medical.allergies');
  const allergies = toMedicalInput(bindField('medical').value).allergies ?? [];
  const entryError = allergies.map((_, index) => bindField(`medical.allergies.${index}`).error).find(Boolean);
  return (
    <QuestionCard
      question="allergies"
      isNone={none.value}
      hasContent={allergies.length > 0}
      onNoneChange={none.onChange}
    >
      <Row wrap gap="sm">
        {listCommonAllergies().map((allergy) => (
          <Chip
            key={allergy}
            label={allergy}
            isSelected={quickPicks.value.includes(allergy)}
            onPress={() => quickPicks.onChange(xor(quickPicks.value, [allergy]))}
          />
        ))}
      </Row>
      <TextField
        label={t('form.otherAllergies')}
        hint={t('form.otherAllergiesHint')}
        lineCount={2}
        {...bindField('medical.otherAllergies')}
        error={quickPicks.error ?? entryError}
      />
    </QuestionCard>
  );
}

function MedicationsQuestion({ bindField }: MedicalFieldsProps) {
  const t = useStrings('medical');
  const none = bindField('medical.hasNoMedications');
  const { value: medications, onChange, error } = bindField('medical.medications');
  const addMedication = () => onChange([...medications, { drug: '', dose: '', instructions: '' }]);
  return (
    <QuestionCard
      question="medications"
      onAdd={addMedication}
      isNone={none.value}
      hasContent={medications.length > 0}
      onNoneChange={none.onChange}
    >
      {medications.map((medication, index) => (
        <Column key={index}>
          <TextField
            label={t('form.medicine', { number: index + 1 })}
            kind="name"
            button={
              <IconButton
                icon="trash-outline"
                label={t('form.removeMedicine', { number: index + 1 })}
                onPress={() => onChange(medications.filter((other) => other !== medication))}
              />
            }
            {...bindField(`medical.medications.${index}.drug`)}
          />
          <TextField
            label={t('form.dose')}
            placeholder={t('form.dosePlaceholder')}
            {...bindField(`medical.medications.${index}.dose`)}
          />
          <TextField
            label={t('form.schedule')}
            placeholder={t('form.schedulePlaceholder')}
            {...bindField(`medical.medications.${index}.instructions`)}
          />
          <Divider />
        </Column>
      ))}
      <FieldError message={error} />
      <Button compact variant="secondary" icon="add" label={t('form.add.medications')} onPress={addMedication} />
    </QuestionCard>
  );
}

function TextQuestion({
  bindField,
  question,
}: MedicalFieldsProps & { question: 'conditions' | 'dietary' | 'gpDetails' }) {
  const t = useStrings('medical');
  const field = bindField(`medical.${question}`);
  // Keeps the field open while a longer answer that starts with "None" is being typed.
  const [isTyped, setIsTyped] = useState(false);
  const isNone = field.value === NONE_ANSWER && !isTyped;
  return (
    <QuestionCard
      question={question}
      isNone={isNone}
      hasContent={!isNone && field.value.trim() !== ''}
      onNoneChange={(isSelected) => {
        setIsTyped(false);
        field.onChange(isSelected ? NONE_ANSWER : '');
      }}
    >
      <TextField
        hidesLabel
        label={t(`questions.${question}`)}
        placeholder={t(`form.placeholders.${question}`)}
        lineCount={2}
        {...field}
        onChange={(text) => {
          setIsTyped(true);
          field.onChange(text);
        }}
      />
    </QuestionCard>
  );
}

/** The five medical questions, for a form that keeps `MedicalFormValues` under `medical`. */
export function MedicalFields({ bindField }: MedicalFieldsProps) {
  return (
    <Column>
      <AllergiesQuestion bindField={bindField} />
      <TextQuestion bindField={bindField} question="conditions" />
      <MedicationsQuestion bindField={bindField} />
      <TextQuestion bindField={bindField} question="dietary" />
      <TextQuestion bindField={bindField} question="gpDetails" />
    </Column>
  );
}
