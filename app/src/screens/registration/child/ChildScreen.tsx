import { getFullName } from '@bunkbell/core/registration/child';
import { isCurrentRegistration } from '@bunkbell/core/registration/family-overview';
import { partition } from 'es-toolkit/array';
import { useState } from 'react';
import { Button, CardList, ListRow, PendingScreen, Screen, Section, Text } from '../../../components/common';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../../navigation/navigate';
import { useChild } from '../../../services/registration';
import { ChildDetailsSheet } from './ChildDetailsSheet';
import { ChildHero } from './ChildHero';
import { ContactSections } from './ContactSections';
import { DeleteChildButton } from './DeleteChildButton';
import { RegistrationCard } from './RegistrationCard';

export default function ChildScreen() {
  const t = useStrings('registration');
  const { childId } = useScreenParams<'Child'>();
  const [isEditing, setIsEditing] = useState(false);
  const childQuery = useChild(childId);
  if (!childQuery.data) return <PendingScreen title={t('child.title')} query={childQuery} />;
  const child = childQuery.data;
  const currentFirstRegistrations = partition(child.registrations, isCurrentRegistration).flat();

  return (
    <Screen
      title={getFullName(child)}
      actions={[{ icon: 'create-outline', label: t('child.edit'), onPress: () => setIsEditing(true) }]}
      hero={<ChildHero child={child} />}
    >
      <CardList>
        <ListRow
          icon="medkit"
          tone={child.isMedicalComplete ? 'good' : 'warning'}
          title={t('medical.title')}
          subtitle={t(child.isMedicalComplete ? 'medical.keepCurrent' : 'medical.leftForLater')}
          onPress={() => openScreen('ChildMedical', { childId })}
        />
      </CardList>
      <Section
        title={t('child.registrations')}
        action={
          <Button
            compact
            variant="secondary"
            icon="add"
            label={t('home.register')}
            onPress={() => openScreen('RegisterChild', { childId })}
          />
        }
      >
        {child.registrations.length === 0 && <Text color="softText">{t('stay.none')}</Text>}
        {currentFirstRegistrations.map((registration) => (
          <RegistrationCard key={registration.id} child={child} registration={registration} />
        ))}
      </Section>
      <ContactSections child={child} />
      <DeleteChildButton child={child} />
      {isEditing && <ChildDetailsSheet child={child} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
