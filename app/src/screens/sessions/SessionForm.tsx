import { DEFAULT_CONSENTS, sessionFormSchema, type Session } from '@bunkbell/core/sessions/schemas';
import { randomUUID } from 'expo-crypto';
import type * as z from 'zod';
import {
  Button,
  Card,
  Checkbox,
  Column,
  DateField,
  IconButton,
  Notice,
  Row,
  Screen,
  Section,
  TextField,
  TileGrid,
} from '../../components/common';
import { parseNumberField, useForm } from '../../hooks/useForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../i18n/useStrings';

interface SessionFormProps {
  title: string;
  note?: string;
  submitLabel: string;
  initialSession: Partial<Session>;
  onSubmit: (fields: z.output<typeof sessionFormSchema>) => Promise<void>;
}

export function SessionForm({ title, note, submitLabel, initialSession, onSubmit }: SessionFormProps) {
  const t = useStrings('sessions');
  const form = useForm({
    schema: sessionFormSchema,
    initialValues: {
      name: initialSession.name ?? '',
      startDate: initialSession.startDate ?? '',
      endDate: initialSession.endDate ?? '',
      capacity: String(initialSession.capacity ?? ''),
      minAge: String(initialSession.minAge ?? ''),
      maxAge: String(initialSession.maxAge ?? ''),
      description: initialSession.description ?? '',
      consents: initialSession.consents ?? DEFAULT_CONSENTS,
    },
    toInput: (values) => ({
      ...values,
      capacity: parseNumberField(values.capacity),
      minAge: parseNumberField(values.minAge),
      maxAge: parseNumberField(values.maxAge),
    }),
    onSubmit,
  });
  useUnsavedChangesGuard(form);
  const { consents } = form.values;

  return (
    <Screen title={title} footer={<Button grow label={submitLabel} onPress={form.submitForm} />}>
      {note ? <Notice text={note} /> : null}
      <TextField label={t('form.name')} {...form.bindField('name')} />
      <TileGrid minTileWidth={160}>
        <DateField label={t('form.startDate')} {...form.bindField('startDate')} />
        <DateField label={t('form.endDate')} minDate={form.values.startDate} {...form.bindField('endDate')} />
      </TileGrid>
      <TileGrid minTileWidth={100}>
        <TextField kind="integer" label={t('form.capacity')} {...form.bindField('capacity')} />
        <TextField
          kind="integer"
          label={t('form.minAge')}
          placeholder={t('form.anyAge')}
          {...form.bindField('minAge')}
        />
        <TextField
          kind="integer"
          label={t('form.maxAge')}
          placeholder={t('form.anyAge')}
          {...form.bindField('maxAge')}
        />
      </TileGrid>
      <TextField
        optional
        lineCount={3}
        label={t('form.description')}
        hint={t('form.descriptionHint')}
        {...form.bindField('description')}
      />
      <Section title={t('detail.consents')}>
        {consents.map((consent, index) => (
          <Card key={consent.key}>
            <TextField
              lineCount={3}
              label={t('form.consentText', { number: index + 1 })}
              {...form.bindField(`consents.${index}.text`)}
            />
            <Row>
              <Column grow>
                <Checkbox label={t('form.consentRequired')} {...form.bindField(`consents.${index}.required`)} />
              </Column>
              <IconButton
                icon="trash-outline"
                label={t('form.removeConsent', { number: index + 1 })}
                onPress={() => form.setValues({ consents: consents.filter(({ key }) => key !== consent.key) })}
              />
            </Row>
          </Card>
        ))}
        <Button
          variant="secondary"
          icon="add"
          label={t('form.addConsent')}
          onPress={() => form.setValues({ consents: [...consents, { key: randomUUID(), text: '', required: false }] })}
        />
      </Section>
    </Screen>
  );
}
