import type { RosterChild } from '@bunkbell/core/sync/roster';
import { Avatar, CardList, joinDetails, ListRow, Section } from '../../../components/common';
import { CallButton } from '../../../components/rollcall/CallButton';
import { useStrings } from '../../../i18n/useStrings';

interface Contact {
  name: string;
  relationship: string;
  phone?: string | null;
}

function ContactSection({ title, contacts }: { title: string; contacts: Contact[] }) {
  const t = useStrings('rollcall');
  if (contacts.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {contacts.map((contact, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={joinDetails(contact.relationship, contact.phone || t('card.noPhone'))}
            controls={<CallButton person={contact} />}
          />
        ))}
      </CardList>
    </Section>
  );
}

export function ContactSections({ child }: { child: RosterChild }) {
  const t = useStrings('rollcall');
  const contactNames = new Set(child.emergencyContacts.map(({ name }) => name));
  const otherGuardians = child.guardians
    .filter(({ name }) => !contactNames.has(name))
    .map((guardian) => ({ ...guardian, relationship: t('card.guardian') }));
  return (
    <>
      <ContactSection title={t('card.contacts')} contacts={[...otherGuardians, ...child.emergencyContacts]} />
      <ContactSection title={t('card.collectors')} contacts={child.collectors} />
    </>
  );
}
