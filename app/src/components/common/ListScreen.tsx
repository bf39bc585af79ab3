import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useStrings } from '../../i18n/useStrings';
import type { QueryState } from '../../services/api-hooks';
import { createStyles, useIsWide } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Checkbox } from './Choices';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column, Row } from './Layout';
import { QueryPlaceholder } from './QueryView';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { TableHeading, TableRow, type TableColumn } from './TableRow';

interface Selection<Item> {
  isSelected: (item: Item) => boolean;
  onToggle: (item: Item) => void;
  getName: (item: Item) => string;
}

interface ListScreenProps<Item> extends ScreenFrameProps {
  /** Items that are already on the device. For server data, pass `query` instead. */
  items?: readonly Item[];
  query?: QueryState<readonly Item[]> & { loadMore?: () => void };
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** `rows` joins the items into one card. With `cards`, each item draws its own. */
  layout?: 'rows' | 'cards';
  /** Replaces `renderItem` on a wide screen. */
  table?: { columns: TableColumn<Item>[]; onPressRow?: (item: Item) => void };
  /** Adds a checkbox to each row. */
  selection?: Selection<Item>;
  empty: EmptyStateProps;
  /** Content above the items, such as tiles, filters and search. */
  children?: ReactNode;
  /** Content below the items. */
  afterItems?: ReactNode;
}

/** A screen whose main content is one virtualised list, with its loading, error and empty states. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const {
    items: localItems,
    query,
    getKey,
    renderItem,
    layout = 'rows',
    table,
    selection,
    empty,
    children,
    afterItems,
    ...frameProps
  } = props;
  const t = useStrings('common');
  const styles = useStyles();
  const visibleTable = useIsWide() ? table : undefined;
  const items = localItems ?? query?.data ?? [];

  function renderRow(item: Item, index: number) {
    if (layout === 'cards' && !visibleTable)
      return <View style={index > 0 && styles.gapAbove}>{renderItem(item)}</View>;
    const isFirstRow = index === 0 && !visibleTable;
    return (
      <View style={[styles.cardSlice, isFirstRow && styles.cardTop, index === items.length - 1 && styles.cardBottom]}>
        <Row gap="none" style={!isFirstRow && styles.divider}>
          {selection && (
            <Checkbox
              hidesLabel
              label={t('selectItem', { name: selection.getName(item) })}
              value={selection.isSelected(item)}
              onChange={() => selection.onToggle(item)}
            />
          )}
          <Column grow gap="none">
            {visibleTable ? (
              <TableRow columns={visibleTable.columns} item={item} onPress={visibleTable.onPressRow} />
            ) : (
              renderItem(item)
            )}
          </Column>
        </Row>
      </View>
    );
  }

  const tableHeading = visibleTable && items.length > 0 && (
    <View style={[styles.cardSlice, styles.cardTop, selection && styles.selectionIndent]}>
      <TableHeading columns={visibleTable.columns} />
    </View>
  );
  const placeholder =
    query && query.data === undefined ? <QueryPlaceholder query={query} /> : <EmptyState {...empty} />;

  return (
    <ScreenFrame
      fullWidth={table !== undefined}
      {...frameProps}
      renderContent={({ scrollingHeader, columnStyle, scrollProps }) => (
        <FlatList
          {...scrollProps}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => <View style={columnStyle}>{renderRow(item, index)}</View>}
          initialNumToRender={14}
          windowSize={5}
          onEndReached={query?.loadMore}
          ListHeaderComponent={
            <>
              {scrollingHeader}
              <View style={[columnStyle, styles.listHeader]}>
                {children ? <Column style={styles.gapBelow}>{children}</Column> : null}
                {tableHeading}
              </View>
            </>
          }
          ListEmptyComponent={<View style={columnStyle}>{placeholder}</View>}
          ListFooterComponent={afterItems ? <Column style={[columnStyle, styles.gapAbove]}>{afterItems}</Column> : null}
        />
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  listHeader: { paddingTop: SPACING.lg },
  gapAbove: { paddingTop: SPACING.md },
  gapBelow: { paddingBottom: SPACING.md },
  cardSlice: { backgroundColor: colors.card, paddingHorizontal: SPACING.lg },
  cardTop: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  cardBottom: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { borderTopWidth: 1, borderColor: colors.line },
  selectionIndent: { paddingLeft: SPACING.lg + SIZES.touchTarget },
}));
