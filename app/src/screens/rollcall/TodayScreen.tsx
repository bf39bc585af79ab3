import { countDaysBetween } from '@bunkbell/core/common/dates';
import { listPeriodsOnDate } from '@bunkbell/core/rollcall/day-plan';
import type { Roster } from '@bunkbell/core/sync/roster';
import { useMemo } from 'react';
import { PhoneNotice } from '../../components/accounts/PhoneNotice';
import { SetupChecklist } from '../../components/accounts/SetupChecklist';
import { Column, joinDetails, Row, Screen } from '../../components/common';
import { NotificationNotice } from '../../components/emergency/NotificationNotice';
import { RosterGate } from '../../components/rollcall/RosterGate';
import { useSessionDate } from '../../components/rollcall/useSessionDate';
import { RosterSelect } from '../../components/sync/RosterSelect';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasRole, useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useNow } from '../../services/sync';
import { useIsWide } from '../../theme/theme';
import type { DayView } from './today/day-view';
import { DayStats } from './today/DayStats';
import { DeskLinks } from './today/DeskLinks';
import { DeskNotice } from './today/DeskNotice';
import { NextSession } from './today/NextSession';
import { OutingsSection, OwnShiftsSection, TeamShiftsSection } from './today/PlanSections';
import { RollCallSection } from './today/RollCallSection';

function SessionDay({ roster }: { roster: Roster }) {
  const t = useStrings('rollcall');
  const { formatDate } = useFormatters();
  const { timezone } = useProfile().organisation;
  const isCoordinator = useHasRole('coordinator');
  const isWide = useIsWide();
  const now = useNow();
  const { session } = roster;
  const { date, isToday, datePicker, showToday } = useSessionDate(session, now);
  const outings = useMemo(() => listPeriodsOnDate(roster.outings, date, timezone), [roster, date, timezone]);
  const shifts = useMemo(() => listPeriodsOnDate(roster.shifts, date, timezone), [roster, date, timezone]);
  const day: DayView = { roster, outings, shifts, date, isToday, now };

  const dayNumber = countDaysBetween(session.startDate, date) + 1;
  const dayCount = countDaysBetween(session.startDate, session.endDate) + 1;
  const isSessionDay = dayNumber >= 1 && dayNumber <= dayCount;
  const Columns = isWide ? Row : Column;

  return (
    <Screen
      fullWidth={isWide}
      title={isToday ? t('common:today') : formatDate(date, 'weekday')}
      subtitle={joinDetails(session.name, isSessionDay && t('today.dayOf', { dayNumber, dayCount }))}
      actions={[
        !isToday && { icon: 'today', label: t('today.backToToday'), onPress: showToday },
        { icon: 'list', label: t('history.title'), onPress: () => openScreen('RollCalls', { date }) },
      ]}
      hero={datePicker}
      banner={<SyncBanner />}
    >
      <RosterSelect />
      <NotificationNotice />
      <PhoneNotice />
      {isToday && <DeskNotice {...day} />}
      {isToday && <DayStats {...day} />}
      <Columns align="stretch" gap={isWide ? 'xxl' : 'md'}>
        <Column grow={isWide}>
          <RollCallSection {...day} />
          <OutingsSection {...day} />
        </Column>
        <Column grow={isWide}>
          <OwnShiftsSection {...day} />
          {isCoordinator && <TeamShiftsSection {...day} />}
          <DeskLinks roster={roster} />
        </Column>
      </Columns>
    </Screen>
  );
}

export default function TodayScreen() {
  const t = useStrings('common');
  const idleContent = (
    <>
      <SetupChecklist />
      <NotificationNotice />
      <PhoneNotice />
      <NextSession />
    </>
  );
  return (
    <RosterGate title={t('today')} idleContent={idleContent}>
      {(roster) => <SessionDay roster={roster} />}
    </RosterGate>
  );
}
