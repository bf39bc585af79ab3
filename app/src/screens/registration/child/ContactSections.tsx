import type { Child } from '@bunkbell/core/registration/schemas';
import { Avatar, Button, CardList, ListRow, Notice, Section } from '../../../components/common';
import { ContactRow } from '../../../components/registration/ContactRow';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';

export function ContactSections({ child }: { child: Child }) {
  const t = useStrings('registration');
  const openContacts = () => openScreen('ChildContacts', { childId: child.id });
  const renderEditButton = (accessibilityLabel: string) => (
    <Button
      compact
      variant="text"
      label={t('common:edit')}
      accessibilityLabel={accessibilityLabel}
      onPress={openContacts}
    />
  );
  return (
    <>
      <Section title={t('emergencyContacts.title')} action={renderEditButton(t('emergencyContacts.edit'))}>
        {child.emergencyContacts.length === 0 && (
          <Notice tone="warning" icon="call" text={t('tasks.contacts')} onPress={openContacts} />
        )}
        <CardList>
          {child.emergencyContacts.map((contact, index) => (
            <ContactRow key={index} contact={contact} />
          ))}
        </CardList>
      </Section>
      <Section title={t('collectors.title')} action={renderEditButton(t('collectors.edit'))}>
        <CardList>
          {child.guardians.map(({ id, name }) => (
            <ListRow key={id} leading={<Avatar name={name} />} title={name} subtitle={t('collectors.guardian')} />
          ))}
          {child.collectors.map((collector) => (
            <ContactRow key={collector.id} contact={collector} />
          ))}
        </CardList>
      </Section>
    </>
  );
}
