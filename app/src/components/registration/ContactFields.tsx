import { MAX_COLLECTORS, MAX_EMERGENCY_CONTACTS } from '@bunkbell/core/registration/inputs';
import type { Contact } from '@bunkbell/core/registration/schemas';
import type { FieldBinding, Form } from '../../hooks/useForm';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { Button, Card, FieldError, IconButton, Row, Section, Text, TextField, TileGrid } from '../common';

export const BLANK_CONTACT: Contact = { name: '', relationship: '', phone: '' };

export interface ContactFormValues {
  emergencyContacts: Contact[];
  collectors: Contact[];
}

type ContactFieldsProps = Pick<Form<ContactFormValues>, 'bindField'>;

export function ContactInputs({ bindInput }: { bindInput: (name: keyof Contact) => FieldBinding<string> }) {
  const t = useStrings('registration');
  return (
    <>
      <TextField kind="name" label={t('fields.fullName')} {...bindInput('name')} />
      <TileGrid minTileWidth={150}>
        <TextField label={t('fields.relationship')} {...bindInput('relationship')} />
        <TextField kind="phone" label={t('fields.phone')} {...bindInput('phone')} />
      </TileGrid>
    </>
  );
}

function ContactCards({ bindField, listName }: ContactFieldsProps & { listName: keyof ContactFormValues }) {
  const t = useStrings('registration');
  const { value: contacts, onChange, error } = bindField(listName);
  const isRemovable = listName === 'collectors' || contacts.length > 1;
  return (
    <>
      {contacts.map((_, index) => {
        const title = t(`${listName}.cardTitle`, { number: index + 1 });
        return (
          <Card key={index} role="group" aria-label={title}>
            <Row justify="space-between">
              <Text variant="overline" color="softText">
                {title}
              </Text>
              {isRemovable && (
                <IconButton
                  icon="trash-outline"
                  label={t('fields.removeContact', { title })}
                  onPress={() => onChange(contacts.filter((_contact, otherIndex) => otherIndex !== index))}
                />
              )}
            </Row>
            <ContactInputs bindInput={(name) => bindField(`${listName}.${index}.${name}`)} />
          </Card>
        );
      })}
      <FieldError message={error} />
    </>
  );
}

function EmergencyContactFields({ bindField }: ContactFieldsProps) {
  const t = useStrings('registration');
  const { value: contacts, onChange } = bindField('emergencyContacts');
  return (
    <Section title={t('emergencyContacts.title')}>
      <Text color="softText">{t('emergencyContacts.hint')}</Text>
      <ContactCards bindField={bindField} listName="emergencyContacts" />
      {contacts.length < MAX_EMERGENCY_CONTACTS && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('emergencyContacts.add')}
          onPress={() => onChange([...contacts, BLANK_CONTACT])}
        />
      )}
    </Section>
  );
}

function CollectorFields({ bindField }: ContactFieldsProps) {
  const t = useStrings('registration');
  const { value: collectors, onChange } = bindField('collectors');
  const listedNames = ['', useProfile().user.name, ...collectors.map(({ name }) => name.trim())];
  const suggestions = bindField('emergencyContacts').value.filter(({ name }) => !listedNames.includes(name.trim()));
  return (
    <Section title={t('collectors.title')}>
      <Text color="softText">{t('collectors.hint')}</Text>
      <ContactCards bindField={bindField} listName="collectors" />
      {collectors.length < MAX_COLLECTORS &&
        [...suggestions, BLANK_CONTACT].map((contact, index) => (
          <Button
            key={index}
            compact
            variant="secondary"
            icon={contact.name ? 'person-add-outline' : 'add'}
            label={contact.name ? t('collectors.addNamed', { name: contact.name }) : t('collectors.add')}
            onPress={() => onChange([...collectors, contact])}
          />
        ))}
    </Section>
  );
}

export function ContactFields({ bindField }: ContactFieldsProps) {
  return (
    <>
      <EmergencyContactFields bindField={bindField} />
      <CollectorFields bindField={bindField} />
    </>
  );
}
