import { childRoutes } from '@bunkbell/core/registration/child-routes';
import { useState } from 'react';
import { ListScreen, Pill, SearchField, Segmented } from '../../components/common';
import { NotificationNotice } from '../../components/emergency/NotificationNotice';
import { MessageSummaryCard } from '../../components/messages/MessageSummaryCard';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useApiList } from '../../services/api-hooks';
import { useMailbox, useUnreadCount } from '../../services/messages';

const ALL_CHILDREN = 'all';

export default function MessagesScreen() {
  const t = useStrings('messages');
  const { organisation } = useProfile();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [search, setSearch] = useState('');
  const [childFilter, setChildFilter] = useState(ALL_CHILDREN);
  const children = useApiList(childRoutes.listChildren, {}).data ?? [];
  const childId = children.find(({ id }) => id === childFilter)?.id;
  const threads = useMailbox('inbox', search, childId);
  const unreadCount = useUnreadCount();
  const childOptions = [
    { value: ALL_CHILDREN, label: t('inbox.allChildren') },
    ...children.map(({ id, firstName }) => ({ value: id, label: firstName })),
  ];

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    setSearch('');
  }

  return (
    <ListScreen
      title={t('title')}
      subtitle={t('inbox.subtitle', { count: unreadCount, organisation: organisation.name })}
      actions={[
        {
          icon: isSearchOpen ? 'close' : 'search',
          label: t(isSearchOpen ? 'closeSearch' : 'search'),
          onPress: toggleSearch,
        },
      ]}
      query={threads}
      layout="cards"
      getKey={(message) => message.threadId}
      empty={
        search
          ? { icon: 'search', title: t('common:noMatches.title'), text: t('common:noMatches.text') }
          : { icon: 'mail-open', title: t('inbox.emptyTitle'), text: t('inbox.emptyText') }
      }
      renderItem={(message) => (
        <MessageSummaryCard
          message={message}
          caption={message.authorName}
          badge={message.isUnread && <Pill tone="info" label={t('inbox.unread')} />}
          onPress={() => openScreen('Thread', { messageId: message.threadId })}
        />
      )}
    >
      {isSearchOpen && (
        <SearchField autoFocus label={t('search')} maxLength={200} value={search} onChange={setSearch} />
      )}
      {children.length > 1 && (
        <Segmented options={childOptions} value={childId ?? ALL_CHILDREN} onChange={setChildFilter} />
      )}
      <NotificationNotice side="family" />
    </ListScreen>
  );
}
