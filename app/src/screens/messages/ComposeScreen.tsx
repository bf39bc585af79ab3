import { addCalendarDays } from '@bunkbell/core/common/dates';
import type { Message } from '@bunkbell/core/messages/schemas';
import { PendingScreen } from '../../components/common';
import { useClientId } from '../../hooks/useClientId';
import { useStoredDraft } from '../../hooks/useDraft';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useScreenParams } from '../../navigation/navigate';
import { useMessage } from '../../services/messages';
import { useSessions } from '../../services/sessions';
import { ComposeForm } from './ComposeForm';
import { createDraft, type MessageDraft } from './message-draft';

export default function ComposeScreen() {
  const t = useStrings('messages');
  const { threadId, copyFromId, parentId } = useScreenParams<'Compose'>();
  const messageId = useClientId();
  const tomorrow = addCalendarDays(useFormatters().getToday(), 1);
  const draftKey = ['messageDraft.v1', threadId, copyFromId, parentId].join(':');
  const storedDraft = useStoredDraft<MessageDraft>(draftKey);
  const sourceId = threadId ?? copyFromId;
  const sourceQuery = useMessage(sourceId);
  const source = sourceQuery.data;
  const sessionsQuery = useSessions();

  const title = t(threadId ? 'detail.postUpdate' : 'compose.title');
  if (storedDraft.data === undefined) return <PendingScreen title={title} query={storedDraft} />;
  if (sourceId && !source) return <PendingScreen title={title} query={sourceQuery} />;
  if (!sessionsQuery.data) return <PendingScreen title={title} query={sessionsQuery} />;
  const [activeSession, ...otherActiveSessions] = sessionsQuery.data.filter(
    ({ status }) => status === 'open' || status === 'running',
  );

  function getPrefilledFields(): Partial<Message> {
    if (parentId) return { audience: { kind: 'family', id: parentId } };
    if (threadId) return { audience: source?.audience, subject: source?.subject };
    // A copy is usually for another audience, so the coordinator must choose one.
    if (copyFromId) return { ...source, audience: undefined };
    return activeSession && otherActiveSessions.length === 0
      ? { audience: { kind: 'session', id: activeSession.id } }
      : {};
  }

  return (
    <ComposeForm
      key={draftKey}
      title={title}
      draftKey={draftKey}
      initialDraft={storedDraft.data ?? createDraft(messageId, tomorrow, getPrefilledFields())}
      isRestored={storedDraft.data !== null}
      thread={threadId ? source : undefined}
    />
  );
}
