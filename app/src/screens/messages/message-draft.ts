import type { Attachment, AudienceKind, Message, NewMessage } from '@bunkbell/core/messages/schemas';
import { isEqual } from 'es-toolkit/predicate';

export interface DraftValues {
  /** The id that the message will have. It is part of the draft, so that a retry after a restart sends nothing twice. */
  id: string;
  audience: { kind: AudienceKind; id: string | null; includesWaitlist: boolean };
  /** The session whose groups are offered. */
  sessionId: string | null;
  subject: string;
  body: string;
  isScheduled: boolean;
  schedule: { date: string; time: string };
}

export interface MessageDraft {
  values: DraftValues;
  attachments: Attachment[];
}

const DEFAULT_SEND_TIME = '09:00';

export function createDraft(
  id: string,
  defaultSendDate: string,
  { audience = { kind: 'session' }, subject = '', body = '', attachments = [] }: Partial<Message>,
): MessageDraft {
  const { kind, id: audienceId = null, includesWaitlist = false } = audience;
  const values: DraftValues = {
    id,
    audience: { kind, id: audienceId, includesWaitlist },
    sessionId: kind === 'session' ? audienceId : null,
    subject,
    body,
    isScheduled: false,
    schedule: { date: defaultSendDate, time: DEFAULT_SEND_TIME },
  };
  return { values, attachments };
}

export function toMessageInput({ isScheduled, schedule, ...fields }: DraftValues, attachments: Attachment[]) {
  return { ...fields, attachmentIds: attachments.map(({ id }) => id), schedule: isScheduled ? schedule : undefined };
}

/** False when the server answered with an earlier attempt whose reply was lost, and the draft has changed since. */
export function matchesInput(message: Message, input: NewMessage): boolean {
  const attachmentIds = message.attachments.map(({ id }) => id);
  return isEqual(
    [message.subject, message.body, message.audience.id ?? null, attachmentIds],
    [input.subject, input.body, input.audience.id, input.attachmentIds],
  );
}
