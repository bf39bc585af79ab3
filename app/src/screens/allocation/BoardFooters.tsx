import { ALLOCATION_FIELDS, type AllocationKind, type Camper } from '@bunkbell/core/allocation/schemas';
import { StyleSheet } from 'react-native';
import { Button, Icon, IconButton, Row, Text } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { useIsWide } from '../../theme/theme';
import { SIZES } from '../../theme/tokens';
import type { BoardChange } from './useAllocationBoard';

interface SelectionFooterProps {
  kind: AllocationKind;
  campers: Camper[];
  onClear: () => void;
  onMove: () => void;
  onSwap: (first: Camper, second: Camper) => void;
}

export function SelectionFooter({ kind, campers, onClear, onMove, onSwap }: SelectionFooterProps) {
  const t = useStrings('allocation');
  const isWide = useIsWide();
  const [first, second] = campers;
  const field = ALLOCATION_FIELDS[kind];
  const canSwap = campers.length === 2 && first && second && first[field] !== second[field];
  return (
    <>
      <IconButton variant="outline" icon="close" label={t('board.clearSelection')} onPress={onClear} />
      {canSwap && (
        <Button
          compact
          variant="secondary"
          icon="swap-vertical"
          label={t('board.swap')}
          onPress={() => onSwap(first, second)}
        />
      )}
      <Button compact grow={!isWide} label={t('board.moveTo', { count: campers.length })} onPress={onMove} />
    </>
  );
}

/** The last change with its Undo button, or before there is one, a hint. */
export function UndoFooter({ lastChange, onUndo }: { lastChange?: BoardChange; onUndo: () => Promise<void> }) {
  const t = useStrings('allocation');
  return (
    <>
      <Row grow gap="sm" role="status" style={styles.status}>
        <Icon name={lastChange ? 'checkmark-circle' : 'hand-left-outline'} color={lastChange ? 'good' : 'softText'} />
        <Text variant="small" color={lastChange ? 'text' : 'softText'}>
          {lastChange?.description ?? t('board.hint')}
        </Text>
      </Row>
      {lastChange && <Button compact variant="secondary" icon="arrow-undo" label={t('common:undo')} onPress={onUndo} />}
    </>
  );
}

const styles = StyleSheet.create({ status: { minHeight: SIZES.touchTarget } });
