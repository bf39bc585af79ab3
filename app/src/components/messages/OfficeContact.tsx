import { Linking } from 'react-native';
import { callPhoneNumber } from '../../device/phone';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { CardList, ListRow, Section } from '../common';

/** The ways to reach the camp office. It renders nothing when the organisation has given none. */
export function OfficeContact({ title }: { title: string }) {
  const t = useStrings('messages');
  const { contactEmail, contactPhone } = useProfile().organisation;
  if (!contactEmail && !contactPhone) return null;
  return (
    <Section title={title}>
      <CardList>
        {contactPhone ? (
          <ListRow
            icon="call"
            tone="good"
            title={t('office.call')}
            subtitle={contactPhone}
            onPress={() => callPhoneNumber(contactPhone)}
          />
        ) : null}
        {contactEmail ? (
          <ListRow
            icon="mail"
            tone="good"
            title={t('office.email')}
            subtitle={contactEmail}
            onPress={() => Linking.openURL(`mailto:${contactEmail}`)}
          />
        ) : null}
      </CardList>
    </Section>
  );
}
