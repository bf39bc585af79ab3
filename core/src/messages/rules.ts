import type { Message } from './schemas';

const REMINDER_INTERVAL_MS = 60 * 60 * 1000;

export function isUpdate(message: Pick<Message, 'id' | 'threadId'>): boolean {
  return message.id !== message.threadId;
}

/** At most one reminder an hour, so that a retry or a second coordinator sends no duplicate. */
export function canSendReminder(remindedAt: string | null, now: Date): boolean {
  return remindedAt === null || now.getTime() - Date.parse(remindedAt) >= REMINDER_INTERVAL_MS;
}
