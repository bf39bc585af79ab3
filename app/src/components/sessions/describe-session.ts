import { countDaysBetween } from '@bunkbell/core/common/dates';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { t } from 'i18next';
import { joinDetails } from '../common';

export function describeAgeRange({ minAge, maxAge }: Pick<Session, 'minAge' | 'maxAge'>): string {
  if (minAge !== null && maxAge !== null) return t('sessions:ages.range', { minAge, maxAge });
  if (minAge !== null) return t('sessions:ages.from', { minAge });
  return maxAge === null ? t('sessions:ages.any') : t('sessions:ages.to', { maxAge });
}

/** "Ages 8–13 · 6 nights" */
export function describeSession(session: Session): string {
  return joinDetails(
    describeAgeRange(session),
    t('sessions:nights', { count: countDaysBetween(session.startDate, session.endDate) }),
  );
}
