import { PhoneNotice } from '../../../components/accounts/PhoneNotice';
import { Button, QueryView, Screen, Section } from '../../../components/common';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useChildren } from '../../../services/registration';
import { CampLinks } from './CampLinks';
import { ChildCard } from './ChildCard';
import { DraftCard } from './DraftCard';
import { HomeHeader } from './HomeHeader';
import { OpenSessions } from './OpenSessions';

export default function HomeScreen() {
  const t = useStrings('registration');
  const childrenQuery = useChildren();
  const { user } = useProfile();
  const contacts = childrenQuery.data?.flatMap((child) => child.emergencyContacts) ?? [];
  const isMissingFromContacts = contacts.length > 0 && contacts.every(({ name }) => name !== user.name);
  const registerButton = (
    <Button
      compact
      variant="secondary"
      icon="add"
      label={t('home.register')}
      accessibilityLabel={t('register.title')}
      onPress={() => openScreen('RegisterChild')}
    />
  );
  return (
    <Screen title={t('home.title')} header={<HomeHeader familyChildren={childrenQuery.data} />}>
      <DraftCard />
      <QueryView query={childrenQuery}>
        {(children) =>
          children.length === 0 ? (
            <OpenSessions />
          ) : (
            <Section title={t('home.children')} action={registerButton}>
              {children.map((child) => (
                <ChildCard key={child.id} child={child} />
              ))}
            </Section>
          )
        }
      </QueryView>
      {isMissingFromContacts && <PhoneNotice />}
      <CampLinks />
    </Screen>
  );
}
