import { createMove, createSwap } from '@bunkbell/core/allocation/moves';
import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import { ALLOCATION_KINDS, type AllocationKind, type Camper, type Move } from '@bunkbell/core/allocation/schemas';
import { getFullName } from '@bunkbell/core/registration/child';
import { xor } from 'es-toolkit/array';
import { useCallback, useMemo, useState } from 'react';
import { joinCamperNames } from '../../components/allocation/describe-allocation';
import { OfficeSessionGate, type OfficeSessionProps } from '../../components/allocation/OfficeSessionGate';
import { EmptyState, IconButton, QueryView, Row, SearchField, Segmented, Sheet } from '../../components/common';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { downloadFile } from '../../services/files';
import { useIsWide } from '../../theme/theme';
import { listSectionRows, listSections, type BoardSection } from './board-rows';
import { SelectionFooter, UndoFooter } from './BoardFooters';
import { BoardList } from './BoardList';
import { MoveTargets } from './MoveTargets';
import { SuggestionSheet } from './SuggestionSheet';
import { TargetsPanel } from './TargetsPanel';
import { useAllocationBoard } from './useAllocationBoard';

function openTargetsScreen(kind: AllocationKind, params?: { sheet: 'add' }): void {
  openScreen(kind === 'room' ? 'Rooms' : 'Groups', params);
}

function EmptyBoard({ kind, hasTargets }: { kind: AllocationKind; hasTargets: boolean }) {
  const t = useStrings('allocation');
  if (hasTargets)
    return <EmptyState icon="search" title={t('common:noMatches.title')} text={t('common:noMatches.text')} />;
  const action = { label: t(`${kind}.add`), onPress: () => openTargetsScreen(kind, { sheet: 'add' }) };
  return (
    <EmptyState
      icon={kind === 'room' ? 'bed' : 'flag'}
      title={t(`${kind}.emptyTitle`)}
      text={t(`${kind}.emptyText`)}
      action={action}
    />
  );
}

function SessionAllocations({ session, sessionSelect }: OfficeSessionProps) {
  const t = useStrings('allocation');
  const isWide = useIsWide();
  const board = useAllocationBoard(session.id);
  const allocations = board.data;
  const [kind, setKind] = useState<AllocationKind>('room');
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [openSheet, setOpenSheet] = useState<'move' | 'suggest'>();
  const closeSheet = () => setOpenSheet(undefined);
  const toggleSelection = useCallback((id: string) => setSelectedIds((ids) => xor(ids, [id])), []);

  const sections = useMemo(() => (allocations ? listSections(allocations, kind) : []), [allocations, kind]);
  const hasTargets = sections.length > 1;
  const rows = useMemo(
    () => sections.flatMap((section) => listSectionRows(section, kind, search)),
    [sections, kind, search],
  );
  const campers = allocations?.campers ?? [];
  const unallocatedCount = sections[0]?.members.length ?? 0;
  const selectedCampers = campers.filter((camper) => selectedIds.includes(camper.registrationId));

  function submitMoves(moves: Move[], description: string): void {
    closeSheet();
    setSelectedIds([]);
    void board.applyChange({ kind, moves, description });
  }

  function moveCampers(movedCampers: Camper[], target: BoardSection): void {
    const moves = movedCampers.map((camper) => createMove(kind, camper, target.id));
    const targetName = target.id === null ? t('board.unallocatedList') : target.name;
    submitMoves(moves, t('board.moved', { count: moves.length, name: joinCamperNames(movedCampers), targetName }));
  }

  function swapCampers(first: Camper, second: Camper): void {
    submitMoves(
      createSwap(kind, first, second),
      t('board.swapped', { first: getFullName(first), second: getFullName(second) }),
    );
  }

  function printLists(): Promise<void> {
    return downloadFile(
      allocationRoutes.printAllocations,
      { sessionId: session.id, kind },
      `${session.name} ${t(`${kind}.title`)}.pdf`,
    );
  }

  const hasSelection = selectedCampers.length > 0;
  const moveTitle = t('board.moveTitle', { count: selectedCampers.length, name: selectedCampers[0]?.firstName ?? '' });
  const targetsProps = { kind, sections, campers: selectedCampers, onMove: moveCampers, onSwap: swapCampers };
  const sidePanel = isWide && hasTargets && (
    <TargetsPanel title={hasSelection ? moveTitle : t('board.overview')} {...targetsProps} />
  );
  const footer = hasSelection ? (
    <SelectionFooter
      kind={kind}
      campers={selectedCampers}
      onClear={() => setSelectedIds([])}
      onMove={() => setOpenSheet('move')}
      onSwap={swapCampers}
    />
  ) : (
    <UndoFooter lastChange={board.lastChange} onUndo={board.undoLastChange} />
  );

  return (
    <>
      <ScreenFrame
        fullWidth
        title={t('title')}
        subtitle={campers.length > 0 ? t(`${kind}.unallocatedCount`, { count: unallocatedCount }) : session.name}
        actions={[
          hasTargets && { icon: 'print-outline', label: t('board.print'), onPress: printLists },
          hasTargets && {
            icon: 'sparkles',
            label: t('suggest.action'),
            primary: true,
            onPress: () => setOpenSheet('suggest'),
          },
        ]}
        footer={hasTargets && campers.length > 0 && footer}
        renderContent={(layout) => (
          <BoardList
            layout={layout}
            sidePanel={sidePanel}
            rows={hasTargets ? rows : []}
            selectedIds={selectedIds}
            onToggle={toggleSelection}
            onDrop={(camper, target) => moveCampers([camper], target)}
            emptyState={<QueryView query={board}>{() => <EmptyBoard kind={kind} hasTargets={hasTargets} />}</QueryView>}
          >
            {sessionSelect}
            <Segmented
              options={ALLOCATION_KINDS.map((value) => ({ value, label: t(`${value}.title`) }))}
              value={kind}
              onChange={setKind}
            />
            <Row gap="sm">
              <SearchField grow label={t('board.search')} value={search} onChange={setSearch} />
              <IconButton
                variant="outline"
                icon="create-outline"
                label={t(`${kind}.manage`)}
                onPress={() => openTargetsScreen(kind)}
              />
            </Row>
          </BoardList>
        )}
      />
      {openSheet === 'move' && (
        <Sheet title={moveTitle} onClose={closeSheet}>
          <MoveTargets {...targetsProps} />
        </Sheet>
      )}
      {openSheet === 'suggest' && allocations && (
        <SuggestionSheet kind={kind} allocations={allocations} onApply={submitMoves} onClose={closeSheet} />
      )}
    </>
  );
}

export default function AllocationsScreen() {
  const t = useStrings('allocation');
  return <OfficeSessionGate title={t('title')} Content={SessionAllocations} />;
}
