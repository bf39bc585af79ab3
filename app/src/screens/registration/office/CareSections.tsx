import { listPendingConsents } from '@bunkbell/core/registration/consents';
import type { RegistrationDetail } from '@bunkbell/core/registration/office-schemas';
import type { Contact } from '@bunkbell/core/registration/schemas';
import type { SessionConsent } from '@bunkbell/core/sessions/schemas';
import { CardList, IconButton, joinDetails, ListRow, Section, Text } from '../../../components/common';
import { ContactRow } from '../../../components/registration/ContactRow';
import { callPhoneNumber } from '../../../device/phone';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';

function ContactSection({ title, emptyText, contacts }: { title: string; emptyText: string; contacts: Contact[] }) {
  const t = useStrings('registration');
  return (
    <Section title={title}>
      {contacts.length === 0 && <Text color="softText">{emptyText}</Text>}
      <CardList>
        {contacts.map((contact, index) => (
          <ContactRow
            key={index}
            contact={contact}
            controls={
              <IconButton
                variant="secondary"
                icon="call"
                label={t('detail.call', { name: contact.name })}
                onPress={() => callPhoneNumber(contact.phone)}
              />
            }
          />
        ))}
      </CardList>
    </Section>
  );
}

interface CareSectionsProps {
  care: NonNullable<RegistrationDetail['care']>;
  sessionConsents: SessionConsent[];
}

export function CareSections({ care, sessionConsents }: CareSectionsProps) {
  const t = useStrings('registration');
  const { formatInstant } = useFormatters();
  const pendingConsents = listPendingConsents(sessionConsents, care.consents);
  return (
    <>
      <ContactSection
        title={t('emergencyContacts.title')}
        emptyText={t('detail.noContacts')}
        contacts={care.emergencyContacts}
      />
      <ContactSection title={t('detail.collectors')} emptyText={t('detail.noCollectors')} contacts={care.collectors} />
      {pendingConsents.length + care.consents.length > 0 && (
        <Section title={t('consents.title')}>
          <CardList>
            {pendingConsents.map(({ key, text }) => (
              <ListRow key={key} icon="hourglass" tone="warning" title={text} subtitle={t('detail.consentPending')} />
            ))}
            {care.consents.map(({ key, text, granted, byUserName, at }) => (
              <ListRow
                key={key}
                icon={granted ? 'checkmark' : 'close'}
                tone={granted ? 'good' : 'danger'}
                title={text}
                subtitle={joinDetails(
                  t(granted ? 'detail.consentGiven' : 'detail.consentWithheld', { name: byUserName }),
                  formatInstant(at),
                )}
              />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}
