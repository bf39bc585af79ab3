import { getZonedDate } from '@bunkbell/core/common/dates';
import { formatDuration } from '@bunkbell/core/emergency/duration';
import type { EmergencyReport, TimelineEntry } from '@bunkbell/core/emergency/report';
import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import {
  Button,
  CardList,
  GlassCard,
  joinDetails,
  ListRow,
  ListScreen,
  PendingScreen,
  Pill,
  Row,
  Section,
  StatTile,
  Text,
  TileGrid,
  type IconName,
} from '../../components/common';
import { openBoard } from '../../components/emergency/board-navigation';
import { describeOutcome, getEmergencyTitle } from '../../components/emergency/describe-emergency';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useScreenParams } from '../../navigation/navigate';
import { useApiQuery } from '../../services/api-hooks';
import { useEmergencies } from '../../services/emergency';
import { downloadFile } from '../../services/files';
import type { Tone } from '../../theme/colors';

const TIMELINE_STYLES: Record<TimelineEntry['kind'], { icon: IconName; tone: Tone }> = {
  start: { icon: 'megaphone', tone: 'danger' },
  join: { icon: 'git-merge', tone: 'info' },
  safe: { icon: 'checkmark-circle', tone: 'good' },
  withdrawal: { icon: 'arrow-undo', tone: 'warning' },
  end: { icon: 'flag', tone: 'brand' },
};

function ReportHero({ report }: { report: EmergencyReport }) {
  const t = useStrings('emergency');
  const { allSafeAt, startedAt, counts, children } = report;

  function getHeadline(): [label: string, value: string | number] {
    if (allSafeAt) return [t('report.timeToAllSafe'), formatDuration(startedAt, allSafeAt)];
    return counts.unaccounted > 0
      ? [t('board.unaccounted'), counts.unaccounted]
      : [t('report.markedSafe'), children.length];
  }

  const [label, value] = getHeadline();
  return (
    <GlassCard>
      <Row justify="space-between">
        <Text variant="overline" color="softWhite">
          {label}
        </Text>
        <Pill {...describeOutcome(report)} />
      </Row>
      <Text variant="display" color="white">
        {value}
      </Text>
    </GlassCard>
  );
}

export default function ReportScreen() {
  const t = useStrings('emergency');
  const { emergencyId: id } = useScreenParams<'EmergencyReport'>();
  const { formatInstantDate, formatTime } = useFormatters();
  const { timezone } = useProfile().organisation;
  const isOnDevice = useEmergencies().some((emergency) => emergency.id === id);
  const reportQuery = useApiQuery(emergencyRoutes.getEmergencyReport, { id });
  if (!reportQuery.data) return <PendingScreen title={t('report.title')} query={reportQuery} />;
  const report = reportQuery.data;
  const { startedAt, endedAt, counts } = report;
  const downloadReport = () =>
    downloadFile(
      emergencyRoutes.getEmergencyReportPdf,
      { id },
      `emergency-report-${getZonedDate(startedAt, timezone)}.pdf`,
    );

  return (
    <ListScreen
      title={getEmergencyTitle(report)}
      subtitle={joinDetails(report.sessionName, formatInstantDate(startedAt, 'medium'), report.musterPoint)}
      actions={[{ icon: 'download-outline', label: t('report.download'), onPress: downloadReport }]}
      hero={<ReportHero report={report} />}
      items={report.children}
      getKey={(child) => child.id}
      empty={{ icon: 'people', title: t('report.emptyTitle'), text: t('report.emptyText') }}
      renderItem={({ name, groupName, safeAt, markedByName }) => (
        <ListRow
          title={name}
          subtitle={joinDetails(groupName, markedByName && t('report.markedBy', { person: markedByName }))}
          trailing={
            safeAt ? (
              <Pill tone="good" icon="checkmark" label={formatDuration(startedAt, safeAt)} />
            ) : (
              <Pill tone="danger" label={t('board.unaccounted')} />
            )
          }
        />
      )}
    >
      <TileGrid>
        {counts.total > 0 && (
          <StatTile
            icon="shield-checkmark"
            tone={counts.unaccounted > 0 ? 'danger' : 'good'}
            value={t('report.fraction', counts)}
            label={t('board.safe')}
          />
        )}
        <StatTile icon="people" tone="info" value={report.respondedStaffCount} label={t('report.responded')} />
        {endedAt && (
          <StatTile icon="time" tone="brand" value={formatDuration(startedAt, endedAt)} label={t('report.duration')} />
        )}
      </TileGrid>
      <Section title={t('report.timeline')}>
        <CardList>
          {report.timeline.map(({ at, kind, text }, index) => (
            <ListRow key={index} {...TIMELINE_STYLES[kind]} title={text} subtitle={formatTime(at)} />
          ))}
        </CardList>
      </Section>
      <Section
        title={t('report.children')}
        action={isOnDevice && <Button compact variant="text" label={t('openBoard')} onPress={() => openBoard(id)} />}
      />
    </ListScreen>
  );
}
