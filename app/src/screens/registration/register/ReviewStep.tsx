import { getFullName } from '@bunkbell/core/registration/child';
import type { Contact } from '@bunkbell/core/registration/schemas';
import { countAvailablePlaces } from '@bunkbell/core/sessions/schemas';
import { QuoteCard } from '../../../components/billing/QuoteCard';
import { Avatar, CardList, ListRow, Notice, Section, Text } from '../../../components/common';
import { isMedicalFormComplete } from '../../../components/medical/medical-form';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';
import type { StepProps } from './useRegistrationForm';

function joinNames(contacts: Contact[]): string {
  return contacts.map((contact) => contact.name).join(', ');
}

export function ReviewStep({ form, session, photo, showStep }: StepProps) {
  const t = useStrings('registration');
  const { formatDate, formatDateRange } = useFormatters();
  if (!session) return null;
  const { child, childId, emergencyContacts, collectors, medical, consents, extraIds, hasChosenPhoto } = form.values;
  const isMedicalComplete = isMedicalFormComplete(medical);
  const grantedCount = session.consents.filter(({ key, text }) => consents[key] === text).length;
  const isFull = countAvailablePlaces(session) === 0;

  return (
    <>
      {isFull && (
        <Notice
          tone="warning"
          icon="hourglass"
          text={t('session.full', { name: child.firstName.trim(), position: session.waitlistCount + 1 })}
        />
      )}
      {hasChosenPhoto && !photo && (
        <Notice icon="camera" text={t('photo.chooseAgain')} onPress={() => showStep('child')} />
      )}
      <CardList>
        <ListRow
          leading={<Avatar name={getFullName(child)} imageUri={photo?.uri} />}
          title={getFullName(child)}
          subtitle={t('child.born', { date: formatDate(child.dob) })}
          onPress={() => showStep('child')}
        />
        <ListRow
          icon="bonfire"
          tone="warning"
          title={session.name}
          subtitle={formatDateRange(session.startDate, session.endDate)}
          onPress={() => showStep('session')}
        />
        <ListRow
          icon="call"
          tone="info"
          title={t('emergencyContacts.title')}
          subtitle={joinNames(emergencyContacts)}
          onPress={() => showStep('contacts')}
        />
        <ListRow
          icon="car"
          tone="info"
          title={t('collectors.title')}
          subtitle={
            collectors.length > 0 ? t('collectors.summary', { names: joinNames(collectors) }) : t('collectors.none')
          }
          onPress={() => showStep('contacts')}
        />
        <ListRow
          icon="medkit"
          tone={isMedicalComplete ? 'good' : 'warning'}
          title={t('medical.title')}
          subtitle={t(isMedicalComplete ? 'medical.complete' : 'medical.leftForLater')}
          onPress={() => showStep('medical')}
        />
        {session.consents.length > 0 && (
          <ListRow
            icon="document-text"
            title={t('consents.title')}
            subtitle={t('consents.summary', { grantedCount, total: session.consents.length })}
            onPress={() => showStep('consents')}
          />
        )}
      </CardList>
      <Section title={t('register.cost')}>
        <QuoteCard session={session} extraIds={extraIds} childId={childId} />
        <Text variant="small" color="softText">
          {t('register.noPaymentYet')}
        </Text>
      </Section>
    </>
  );
}
