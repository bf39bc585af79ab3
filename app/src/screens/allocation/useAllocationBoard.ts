import { findCapacityWarning } from '@bunkbell/core/allocation/capacity';
import { applyMoves, reverseMoves } from '@bunkbell/core/allocation/moves';
import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import type { AllocationKind, Allocations, Move } from '@bunkbell/core/allocation/schemas';
import { listPlacementWarnings } from '@bunkbell/core/allocation/warnings';
import { uniq } from 'es-toolkit/array';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showErrorToast, showToast } from '../../components/common';
import { playHaptic } from '../../device/haptics';
import { useAllocations } from '../../services/allocation';
import { useApiMutation } from '../../services/api-hooks';
import { listSections } from './board-rows';

export interface BoardChange {
  kind: AllocationKind;
  moves: Move[];
  /** Shown beside Undo once the change is saved. */
  description: string;
}

function describeNewWarnings(allocations: Allocations, { kind, moves }: BoardChange): string {
  const movedIds = new Set(moves.filter((move) => move.toId).map((move) => move.registrationId));
  const sentences = listSections(applyMoves(allocations, kind, moves), kind).flatMap(({ name, members }) =>
    members
      .filter((member) => movedIds.has(member.registrationId))
      .flatMap((member) => listPlacementWarnings(kind, member, members))
      .map((warning) => t(`allocation:warningText.${warning}`, { name })),
  );
  return uniq(sentences).join(' ');
}

/** A session's allocations. A change shows at once, and is rolled back if the server refuses it. */
export function useAllocationBoard(sessionId: string) {
  const { data: savedAllocations, error, refetch } = useAllocations(sessionId);
  const moveCampers = useApiMutation(allocationRoutes.moveCampers);
  const [pendingChanges, setPendingChanges] = useState<BoardChange[]>([]);
  const [lastChange, setLastChange] = useState<BoardChange>();
  const allocations = useMemo(
    () =>
      savedAllocations &&
      pendingChanges.reduce((result, { kind, moves }) => applyMoves(result, kind, moves), savedAllocations),
    [savedAllocations, pendingChanges],
  );

  /** Resolves to whether the change was saved. */
  async function saveChange(change: BoardChange): Promise<boolean> {
    const { kind, moves, description } = change;
    const capacityWarning = findCapacityWarning(allocations?.rooms ?? [], moves);
    if (capacityWarning) {
      playHaptic('error');
      showToast(capacityWarning, 'warning');
      return false;
    }
    setPendingChanges((changes) => [...changes, change]);
    try {
      await moveCampers({ sessionId, kind, moves });
      await refetch();
      AccessibilityInfo.announceForAccessibility(description);
      return true;
    } catch (saveError) {
      showErrorToast(saveError);
      return false;
    } finally {
      setPendingChanges((changes) => changes.filter((pendingChange) => pendingChange !== change));
    }
  }

  async function applyChange(change: BoardChange): Promise<void> {
    if (!allocations || !(await saveChange(change))) return;
    setLastChange(change);
    const warningText = describeNewWarnings(allocations, change);
    if (warningText) showToast(warningText, 'warning');
  }

  async function undoLastChange(): Promise<void> {
    if (!lastChange) return;
    const reversal = {
      kind: lastChange.kind,
      moves: reverseMoves(lastChange.moves),
      description: t('allocation:board.undone'),
    };
    if (await saveChange(reversal)) setLastChange(undefined);
  }

  return { data: allocations, error, refetch, lastChange, applyChange, undoLastChange };
}
