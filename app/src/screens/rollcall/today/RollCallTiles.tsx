import type { GroupStatus } from '@bunkbell/core/rollcall/group-status';
import type { Roster } from '@bunkbell/core/sync/roster';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Notice, ProgressBar, Row, Text, TileGrid } from '../../../components/common';
import { describeCounts } from '../../../components/rollcall/describe-roll-call';
import { GroupDot } from '../../../components/rollcall/GroupDot';
import { openGroupRollCall } from '../../../components/rollcall/open-roll-call';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ColorName } from '../../../theme/colors';
import { useIsWide } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { useTruncatedList } from './useTruncatedList';

const INITIAL_TILE_COUNT = 8;
// Both give two tiles a row.
const MIN_TILE_WIDTH = { phone: 140, wide: 200 };

function describeStatus(
  { tally, dueSlot, overdueSlot }: GroupStatus,
  formatTime: (instant: string) => string,
): { text: string; color?: ColorName } {
  if (overdueSlot) return { text: t('rollcall:tile.overdue', { time: overdueSlot.time }), color: 'danger' };
  if (dueSlot) return { text: t('rollcall:tile.due', { time: dueSlot.time }), color: 'warning' };
  if (!tally) return { text: t('rollcall:tile.start'), color: 'brand' };

  const { counts, completedAt } = tally;
  if (counts.absent > 0) return { text: t('rollcall:stateCount.absent', { count: counts.absent }), color: 'danger' };
  if (!completedAt) return { text: t('rollcall:inProgress') };
  if (counts.unmarked > 0)
    return { text: t('rollcall:stateCount.unmarked', { count: counts.unmarked }), color: 'warning' };
  return {
    text: counts.excused > 0 ? describeCounts(tally) : t('rollcall:tile.allHere', { time: formatTime(completedAt) }),
  };
}

function RollCallTile({ sessionId, status }: { sessionId: string; status: GroupStatus }) {
  const { formatTime } = useFormatters();
  const { runAction } = useAsyncAction(() => openGroupRollCall(sessionId, status));
  const { group, tally, childCount } = status;
  const name = group?.name ?? t('rollcall:noGroup');
  const progress = { value: tally?.counts.marked ?? 0, total: tally?.children.length ?? childCount };
  const { text, color } = describeStatus(status, formatTime);
  return (
    <Card
      onPress={runAction}
      aria-label={t('rollcall:tile.label', { name, ...progress, status: text })}
      style={styles.tile}
    >
      <Row gap="sm">
        <GroupDot colour={group?.colour} />
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
      </Row>
      <Text variant="figure">{t('rollcall:tile.progress', progress)}</Text>
      <ProgressBar {...progress} label={name} fillColor={group?.colour} />
      <Text variant={color ? 'smallStrong' : 'small'} color={color ?? 'softText'}>
        {text}
      </Text>
    </Card>
  );
}

export function RollCallTiles({ roster, statuses }: { roster: Roster; statuses: GroupStatus[] }) {
  const isWide = useIsWide();
  const { visibleItems, expandButton } = useTruncatedList(statuses, INITIAL_TILE_COUNT);
  if (statuses.length === 0) return <Notice text={t('rollcall:today.nobodyCheckedIn')} />;
  return (
    <>
      <TileGrid minTileWidth={isWide ? MIN_TILE_WIDTH.wide : MIN_TILE_WIDTH.phone}>
        {visibleItems.map((status) => (
          <RollCallTile key={String(status.group?.id)} sessionId={roster.session.id} status={status} />
        ))}
        {visibleItems.length > 1 && visibleItems.length % 2 === 1 && <View />}
      </TileGrid>
      {expandButton}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.md + 2, paddingVertical: SPACING.md + 2 },
});
