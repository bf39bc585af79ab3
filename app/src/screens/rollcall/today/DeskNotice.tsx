import { Notice } from '../../../components/common';
import { useStrings } from '../../../i18n/useStrings';
import type { DayView } from './day-view';
import { openDesk } from './open-desk';

/** Links to Arrivals until the end of a session's first day, and to Going home from its last. */
export function DeskNotice({ roster: { session, children }, date }: DayView) {
  const t = useStrings('rollcall');
  const expectedCount = children.filter(({ status }) => status === 'accepted').length;
  const checkedInCount = children.filter(({ status }) => status === 'checkedIn').length;
  if (date <= session.startDate && expectedCount > 0) {
    const text = t('desk.toCheckIn', { count: expectedCount });
    return <Notice tone="good" icon="log-in" text={text} onPress={() => openDesk('Arrivals', session.id)} />;
  }
  if (date >= session.endDate && checkedInCount > 0) {
    const text = t('desk.toCheckOut', { count: checkedInCount });
    return <Notice tone="good" icon="home" text={text} onPress={() => openDesk('GoingHome', session.id)} />;
  }
  return null;
}
