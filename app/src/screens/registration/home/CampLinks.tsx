import { CardList, ListRow } from '../../../components/common';
import { OfficeContact } from '../../../components/messages/OfficeContact';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useUnreadCount } from '../../../services/messages';

/** The unread count, and the ways to reach the camp. */
export function CampLinks() {
  const t = useStrings('registration');
  const { name } = useProfile().organisation;
  const unreadCount = useUnreadCount();
  return (
    <>
      <CardList>
        <ListRow
          icon="mail"
          tone="info"
          title={unreadCount > 0 ? t('home.unread', { count: unreadCount }) : t('home.noUnread')}
          subtitle={t('home.messagesFrom', { name })}
          onPress={() => openScreen('Messages')}
        />
      </CardList>
      <OfficeContact title={t('home.contactCamp')} />
    </>
  );
}
