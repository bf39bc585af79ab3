import { getFullName } from '@bunkbell/core/registration/child';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { describeCamper } from '../../components/allocation/describe-allocation';
import { GroupTile } from '../../components/allocation/GroupTile';
import { Column, Icon, Row, Text, Touchable } from '../../components/common';
import { ChildAvatar } from '../../components/registration/ChildAvatar';
import { playHaptic } from '../../device/haptics';
import { useStrings } from '../../i18n/useStrings';
import { createStyles } from '../../theme/theme';
import { RADII, SHADOWS, SIZES, SPACING } from '../../theme/tokens';
import type { BoardSection, CamperRowData } from './board-rows';
import { SectionPill, WarningPills } from './BoardPills';

const AVATAR_SIZE = 32;
const ROW_HEIGHT = 48;
// Without `touchAction`, a touch browser scrolls the list and cancels the drag.
const BROWSER_HANDLE_STYLE = Platform.select<object>({
  web: { touchAction: 'none', cursor: 'grab', userSelect: 'none' },
});

export function HeadingRow({ section }: { section: BoardSection }) {
  const styles = useStyles();
  return (
    <Row style={styles.heading}>
      {section.colour ? <GroupTile colour={section.colour} /> : null}
      <Column grow gap="none">
        <Text variant="strong" role="heading" aria-level={2}>
          {section.name}
        </Text>
        {section.subtitle ? (
          <Text variant="small" color="softText">
            {section.subtitle}
          </Text>
        ) : null}
      </Column>
      <SectionPill section={section} />
    </Row>
  );
}

export function PlaceholderRow() {
  const t = useStrings('allocation');
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.lastRow, styles.placeholder]}>
      <View style={styles.dropZone}>
        <Text variant="small" color="softText" align="center">
          {t('board.dropHere')}
        </Text>
      </View>
    </View>
  );
}

interface CamperRowProps {
  row: CamperRowData;
  isSelected: boolean;
  onToggle: (registrationId: string) => void;
  onDragStart: (registrationId: string) => void;
}

export const CamperRow = memo(function CamperRow({ row, isSelected, onToggle, onDragStart }: CamperRowProps) {
  const { camper, warnings, isLast } = row;
  const styles = useStyles();
  const dragRow = useReorderableDrag();
  const isDragged = useIsActive();

  function startDrag(): void {
    playHaptic('tick');
    onDragStart(camper.registrationId);
    dragRow();
  }

  return (
    <View style={[styles.row, isLast && styles.lastRow, isSelected && styles.selected, isDragged && styles.dragged]}>
      {!isDragged && <View style={styles.divider} />}
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onToggle(camper.registrationId)}
        style={styles.content}
      >
        {isSelected ? (
          <Icon name="checkmark-circle" size={AVATAR_SIZE} color="brand" />
        ) : (
          <ChildAvatar child={{ ...camper, id: camper.childId }} size={AVATAR_SIZE} />
        )}
        <Row grow wrap gap="xs" justify="space-between">
          <View style={styles.name}>
            <Text variant="strong">{getFullName(camper)}</Text>
            <Text variant="small" color="softText">
              {describeCamper(camper)}
            </Text>
          </View>
          <WarningPills warnings={warnings} />
        </Row>
      </Touchable>
      {/* Hidden from keyboards and screen readers, which select the row and use Move to. */}
      <View
        aria-hidden
        testID={`drag-${camper.registrationId}`}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        style={[styles.handle, BROWSER_HANDLE_STYLE]}
      >
        <Icon name="reorder-three" size={24} />
      </View>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  heading: {
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', minHeight: ROW_HEIGHT, backgroundColor: colors.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  selected: { backgroundColor: colors.brandTint },
  dragged: { borderRadius: RADII.card, backgroundColor: colors.brandTint, boxShadow: SHADOWS.floating },
  divider: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, height: 1, backgroundColor: colors.line },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', flexShrink: 1, columnGap: SPACING.sm },
  handle: { width: SIZES.button, alignItems: 'center', justifyContent: 'center' },
  placeholder: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  dropZone: {
    flex: 1,
    padding: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.line,
  },
}));
