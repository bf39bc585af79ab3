import type { Camper } from '@bunkbell/core/allocation/schemas';
import { useCallback, useReducer, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { Column, showToast } from '../../components/common';
import type { ScreenLayout } from '../../components/common/ScreenFrame';
import { useStrings } from '../../i18n/useStrings';
import { SIZES, SPACING } from '../../theme/tokens';
import { findDropSection, type BoardRow, type BoardSection } from './board-rows';
import { CamperRow, HeadingRow, PlaceholderRow } from './BoardRows';

const DRAG_THRESHOLD_POINTS = 4;

interface BoardListProps {
  layout: ScreenLayout;
  rows: BoardRow[];
  selectedIds: string[];
  onToggle: (registrationId: string) => void;
  onDrop: (camper: Camper, target: BoardSection) => void;
  emptyState: ReactNode;
  sidePanel: ReactNode;
  /** Content above the rows. */
  children: ReactNode;
}

export function BoardList({
  layout,
  rows,
  selectedIds,
  onToggle,
  onDrop,
  emptyState,
  sidePanel,
  children,
}: BoardListProps) {
  const t = useStrings('allocation');
  const { columnStyle } = layout;
  // On Android, pull-to-refresh would compete with the drag gesture.
  const { refreshControl, ...scrollProps } = layout.scrollProps;
  // Vertical only, which leaves the edge swipe for Back on iOS.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS]));
  // A dropped row stays drawn where it was released until the list renders again, even if nothing has moved.
  const [dropCount, recordDrop] = useReducer((count: number) => count + 1, 0);
  const draggedIdRef = useRef<string>(undefined);
  const recordDragStart = useCallback((registrationId: string) => {
    draggedIdRef.current = registrationId;
  }, []);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    recordDrop();
    const row = rows[from];
    // The event carries indexes, which another coordinator's change during the drag can shift.
    if (row?.type !== 'camper' || row.id !== draggedIdRef.current) return showToast(t('board.listChanged'), 'warning');
    const target = findDropSection(rows, from, to);
    if (target && target !== row.section) onDrop(row.camper, target);
  }

  function renderRow(row: BoardRow) {
    if (row.type === 'heading') return <HeadingRow section={row.section} />;
    if (row.type === 'placeholder') return <PlaceholderRow />;
    return (
      <CamperRow
        row={row}
        isSelected={selectedIds.includes(row.id)}
        onToggle={onToggle}
        onDragStart={recordDragStart}
      />
    );
  }

  return (
    <GestureHandlerRootView style={styles.board}>
      <ReorderableList
        {...scrollProps}
        style={styles.list}
        data={rows}
        extraData={dropCount}
        // The index remounts a shifted row. A browser reports layout on mount and resize only, and drops need offsets.
        keyExtractor={(row, index) => `${row.id}:${row.section.id}:${index}`}
        renderItem={({ item }) => <View style={columnStyle}>{renderRow(item)}</View>}
        panGesture={panGesture}
        shouldUpdateActiveItem
        onReorder={handleReorder}
        initialNumToRender={16}
        // Wider than usual, because a dragged row is drawn only while its original position is within the window.
        windowSize={11}
        ListHeaderComponent={<Column style={[columnStyle, styles.header]}>{children}</Column>}
        ListEmptyComponent={<View style={[columnStyle, styles.header]}>{emptyState}</View>}
      />
      {sidePanel}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: SIZES.full },
  list: { flex: 1 },
  header: { paddingTop: SPACING.lg },
});
