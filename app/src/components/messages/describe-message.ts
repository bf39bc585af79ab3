import type { Audience, Message } from '@bunkbell/core/messages/schemas';
import { t } from 'i18next';

const EXCERPT_LENGTH = 240;
const MAX_TITLE_LENGTH = 40;

/** A screen's header would truncate a long subject, so the screen shows it above the text instead. */
export function hasLongSubject({ subject }: Pick<Message, 'subject'>): boolean {
  return subject.length > MAX_TITLE_LENGTH;
}

export function describeAudience({
  audience,
  audienceName: name,
}: {
  audience: Audience;
  audienceName: string;
}): string {
  if (audience.kind === 'all') return t('messages:audience.all');
  if (audience.kind === 'family') return t('messages:audience.familyOf', { name });
  return audience.includesWaitlist ? t('messages:audience.withWaitlist', { name }) : name;
}

/** The start of the text on one line. It is cut here too, because a screen reader ignores `numberOfLines`. */
export function getExcerpt({ body }: Pick<Message, 'body'>): string {
  return body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
}
