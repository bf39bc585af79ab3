import type { BoardMark } from '@bunkbell/core/emergency/board';
import type { Emergency } from '@bunkbell/core/emergency/emergency';
import { getFullName } from '@bunkbell/core/registration/child';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { partition, uniq } from 'es-toolkit/array';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  Column,
  confirmAction,
  IconTile,
  joinDetails,
  Pill,
  Row,
  showErrorToast,
  showToast,
  Text,
  Touchable,
} from '../../../components/common';
import { usePressGuard } from '../../../components/emergency/usePressGuard';
import { AllergyFlag } from '../../../components/medical/AllergyFlag';
import { ChildAvatar } from '../../../components/registration/ChildAvatar';
import { describeAllocation, getStaffName } from '../../../components/rollcall/describe-roll-call';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useSafeMarks } from '../../../services/emergency';
import { markChildSafe, withdrawMarks } from '../../../services/emergency-commands';
import { SIZES, SPACING } from '../../../theme/tokens';

const AVATAR_SIZE = SIZES.touchTarget;
const CONTROL_WIDTH = 98;

interface BoardRowProps {
  emergency: Emergency;
  roster: Roster;
  child: RosterChild;
  lastSeen?: BoardMark;
  /** The latest mark of a routine roll call, whatever its state. */
  latestMark?: BoardMark;
  outing?: Roster['outings'][number];
}

function RowControl({ emergency, roster, child, safeMarks }: BoardRowProps & { safeMarks?: BoardMark[] }) {
  const t = useStrings('emergency');
  const { user } = useProfile();
  const { guardStyle, startGuard } = usePressGuard();
  const childName = getFullName(child);
  const [ownMarks, otherMarks] = partition(safeMarks ?? [], ({ byUserId }) => byUserId === user.id);
  const names = {
    child: childName,
    person: uniq(otherMarks.map(({ byUserId }) => getStaffName(roster, byUserId))).join(', '),
  };

  // Returns no promise, because drawing the button's spinner would take longer than the write.
  function markSafe(): void {
    startGuard();
    markChildSafe(emergency, child.id).catch(showErrorToast);
  }

  async function undoOwnMarks(): Promise<void> {
    startGuard();
    await withdrawMarks(emergency, child.id, ownMarks);
    if (otherMarks.length > 0) showToast(t('board.stillSafe', names), 'warning');
  }

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('board.withdrawTitle', names),
      text: t('board.withdrawText', names),
      confirmLabel: t('board.withdrawConfirm'),
      destructive: true,
    });
    if (isConfirmed) await withdrawMarks(emergency, child.id, otherMarks);
  }

  if (!safeMarks) {
    return (
      <Button
        compact
        style={guardStyle}
        label={t('board.markSafe')}
        accessibilityLabel={t('board.markChildSafe', names)}
        onPress={markSafe}
      />
    );
  }
  if (ownMarks.length === 0 && !user.roles.includes('coordinator')) {
    return (
      <Row justify="flex-end">
        <Pill tone="good" icon="checkmark" label={t('board.safe')} />
      </Row>
    );
  }
  return (
    <Button
      compact
      variant="secondary"
      style={guardStyle}
      label={t('common:undo')}
      accessibilityLabel={t('board.undoChild', names)}
      onPress={ownMarks.length > 0 ? undoOwnMarks : confirmWithdrawal}
    />
  );
}

/** Has the same height whether or not the child is safe, so that marking one moves no other row. */
function BoardRowContent(props: BoardRowProps) {
  const { emergency, roster, child, lastSeen, latestMark, outing } = props;
  const safeMarks = useSafeMarks(emergency, child.id);
  const t = useStrings('emergency');
  const { user } = useProfile();
  const { formatInstant } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { staffById } = getRosterIndex(roster);
  const absenceText =
    (latestMark?.state === 'absent' || latestMark?.state === 'excused') &&
    t(`board.${latestMark.state}`, { time: formatInstant(latestMark.at) });
  const whereabouts = {
    accepted: t('board.notCheckedIn'),
    checkedOut: t('board.checkedOut'),
    checkedIn: joinDetails(absenceText, outing && t('board.onOuting', { title: outing.title, place: outing.place })),
  }[child.status];

  function describeMark({ at, byUserId }: BoardMark) {
    const firstName = staffById.get(byUserId)?.name.split(' ')[0] ?? getStaffName(roster, byUserId);
    return { time: formatInstant(at), person: byUserId === user.id ? t('you') : firstName };
  }

  const safeMark = safeMarks?.[0];
  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={t('board.openChild', { child: getFullName(child) })}
        onPress={() => openScreen('ChildCard', { childId: child.id })}
      >
        {safeMark ? (
          <IconTile name="checkmark-circle" tone="good" size={AVATAR_SIZE} />
        ) : (
          <ChildAvatar child={child} size={AVATAR_SIZE} />
        )}
      </Touchable>
      <Column grow gap="none">
        <Row wrap gap="xs">
          <Text variant="strong">{getFullName(child)}</Text>
          {child.hasAllergy && <AllergyFlag />}
        </Row>
        <Text variant="small" color="softText">
          {describeAllocation(roster, child)}
        </Text>
        {whereabouts ? (
          <Text variant="smallStrong" color="warning">
            {whereabouts}
          </Text>
        ) : null}
        <View>
          <Text variant="small" color="softText" aria-hidden={Boolean(safeMark)} style={safeMark && styles.hidden}>
            {lastSeen ? t('board.seenBy', describeMark(lastSeen)) : t('board.notSeen')}
          </Text>
          {safeMark && (
            <Text variant="smallStrong" color="good" numberOfLines={1} style={StyleSheet.absoluteFill}>
              {t('board.safeBy', describeMark(safeMark))}
            </Text>
          )}
        </View>
      </Column>
      <View style={{ width: CONTROL_WIDTH * Math.min(fontScale, 1.3) }}>
        <RowControl {...props} safeMarks={safeMarks} />
      </View>
    </Row>
  );
}

export const BoardRow = memo(BoardRowContent);

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md }, hidden: { opacity: 0 } });
