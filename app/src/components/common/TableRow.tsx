import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TableColumn<Item> {
  title: string;
  /** The column's share of the width. Defaults to 1. */
  flex?: number;
  alignsRight?: boolean;
  /** A string or number is wrapped in `Text`. */
  renderCell: (item: Item) => ReactNode;
}

function TableCell({ column, children }: { column: TableColumn<never>; children: ReactNode }) {
  const isText = typeof children === 'string' || typeof children === 'number';
  return (
    <View style={[styles.cell, { flex: column.flex ?? 1 }, column.alignsRight && styles.rightCell]}>
      {isText ? <Text tabular={column.alignsRight}>{children}</Text> : children}
    </View>
  );
}

export function TableHeading({ columns }: { columns: TableColumn<never>[] }) {
  return (
    <View style={[styles.row, styles.heading]}>
      {columns.map((column) => (
        <TableCell key={column.title} column={column}>
          <Text variant="caption" color="softText">
            {column.title}
          </Text>
        </TableCell>
      ))}
    </View>
  );
}

export function TableRow<Item>({
  columns,
  item,
  onPress,
}: {
  columns: TableColumn<Item>[];
  item: Item;
  onPress?: (item: Item) => void;
}) {
  const cells = columns.map((column) => (
    <TableCell key={column.title} column={column}>
      {column.renderCell(item)}
    </TableCell>
  ));
  if (!onPress) return <View style={styles.row}>{cells}</View>;
  return (
    <Touchable onPress={() => onPress(item)} style={styles.row}>
      {cells}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 54, paddingVertical: SPACING.sm },
  heading: { minHeight: 44 },
  cell: { minWidth: 0 },
  rightCell: { alignItems: 'flex-end' },
});
