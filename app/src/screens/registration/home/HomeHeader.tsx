import type { Child } from '@bunkbell/core/registration/schemas';
import { Column, IconButton, Row, Text } from '../../../components/common';
import { HeroPanel } from '../../../components/registration/HeroPanel';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useUnreadCount } from '../../../services/messages';
import { HomeHighlight } from './HomeHighlight';

/** By the phone's own clock, since a parent may be far from the camp. */
function getPartOfDay() {
  const hour = new Date().getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader({ familyChildren }: { familyChildren: Child[] | undefined }) {
  const t = useStrings('registration');
  const { user, organisation } = useProfile();
  const hasUnreadMessages = useUnreadCount() > 0;
  return (
    <HeroPanel>
      <Row>
        <Column grow gap="none">
          <Text color="softWhite">{t(`home.greeting.${getPartOfDay()}`)}</Text>
          <Text variant="title" color="white" role="heading">
            {user.name.split(' ')[0]}
          </Text>
          <Text color="softWhite">{organisation.name}</Text>
        </Column>
        <IconButton
          variant="glass"
          icon={hasUnreadMessages ? 'mail-unread' : 'mail'}
          label={t('home.openMessages')}
          onPress={() => openScreen('Messages')}
        />
      </Row>
      <HomeHighlight familyChildren={familyChildren} />
    </HeroPanel>
  );
}
