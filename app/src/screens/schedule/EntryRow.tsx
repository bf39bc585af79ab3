import { View } from 'react-native';
import { Avatar, IconTile, joinDetails, ListRow, Pill, Row, Text, type TableColumn } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { createStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { isOuting, type ScheduleEntry } from './schedule-entry';
import { useWallClockPeriod } from './useWallClockPeriod';

const HOURS_PER_DAY = 24;
const QUARTER_DAY_OFFSETS = ['25%', '50%', '75%'] as const;

interface EntryProps {
  entry: ScheduleEntry;
  date: string;
}

function getDayPercent(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return ((hours + minutes / 60) / HOURS_PER_DAY) * 100;
}

/** The part of `date` that the entry takes, on a track from midnight to midnight. */
function EntryTimeline({ entry, date }: EntryProps) {
  const styles = useStyles();
  const period = useWallClockPeriod()(entry);
  const startPercent = period.date < date ? 0 : getDayPercent(period.startTime);
  const endPercent = period.endDate > date ? 100 : getDayPercent(period.endTime);
  return (
    <View aria-hidden style={styles.track}>
      {QUARTER_DAY_OFFSETS.map((left) => (
        <View key={left} style={[styles.tick, { left }]} />
      ))}
      <View
        style={[
          styles.bar,
          { left: `${startPercent}%`, right: `${100 - endPercent}%` },
          isOuting(entry) && { backgroundColor: entry.groupColour },
        ]}
      />
    </View>
  );
}

function EntryTime({ entry, date }: EntryProps) {
  const t = useStrings('schedule');
  const period = useWallClockPeriod()(entry);
  return (
    <Row wrap gap="sm">
      <Text variant="smallStrong" tabular>
        {joinDetails(
          t('timeRange', { start: period.startTime, end: period.endTime }),
          period.date < date ? t('fromYesterday') : period.endDate > date && t('untilTomorrow'),
        )}
      </Text>
      {entry.clashes.length > 0 && <Pill tone="warning" icon="warning" label={t('clash')} />}
    </Row>
  );
}

function getRowProps(entry: ScheduleEntry) {
  if (!isOuting(entry))
    return { leading: <Avatar name={entry.userName} />, title: entry.userName, subtitle: entry.role };
  return {
    leading: <IconTile name="trail-sign" tone="info" />,
    title: entry.title,
    subtitle: joinDetails(entry.groupName, entry.place, entry.leaderName),
  };
}

export function EntryRow({ entry, date, onPress }: EntryProps & { onPress: () => void }) {
  return (
    <ListRow {...getRowProps(entry)} onPress={onPress}>
      <EntryTime entry={entry} date={date} />
      <EntryTimeline entry={entry} date={date} />
    </ListRow>
  );
}

export function useEntryColumns(kind: 'outings' | 'shifts', date: string): TableColumn<ScheduleEntry>[] {
  const t = useStrings('schedule');
  return [
    { title: t(`${kind}.column`), flex: 3, renderCell: (entry) => <ListRow {...getRowProps(entry)} /> },
    { title: t('columns.time'), flex: 2, renderCell: (entry) => <EntryTime entry={entry} date={date} /> },
    { title: t('columns.timeline'), flex: 3, renderCell: (entry) => <EntryTimeline entry={entry} date={date} /> },
  ];
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, marginVertical: SPACING.xs, borderRadius: RADII.round, backgroundColor: colors.line },
  tick: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.card },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.progress,
  },
}));
