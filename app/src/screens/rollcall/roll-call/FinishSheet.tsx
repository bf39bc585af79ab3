import type { RoutineState } from '@bunkbell/core/rollcall/marks';
import type { RollCallTally } from '@bunkbell/core/rollcall/tally';
import { useState } from 'react';
import { Button, Column, Sheet, Text } from '../../../components/common';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { MarkRow } from './MarkRow';

const MAX_LISTED_CHILDREN = 20;

interface FinishSheetProps {
  tally: RollCallTally;
  onMark: (childId: string, state: RoutineState) => void;
  onFinish: () => Promise<void>;
  onClose: () => void;
}

/** Points out the unmarked children, and lets them be marked on the spot. */
export function FinishSheet({ tally, onMark, onFinish, onClose }: FinishSheetProps) {
  const t = useStrings('rollcall');
  const { marksByChildId } = tally.rollCall;
  // Fixed at opening, so that a row stays in place once it is marked.
  const [children] = useState(() => tally.children.filter(({ id }) => !marksByChildId.has(id)));
  const count = tally.counts.unmarked;

  function openChild(childId: string): void {
    onClose();
    openScreen('ChildCard', { childId });
  }

  const footer =
    count === 0 ? (
      <Button grow label={t('finish.confirm')} onPress={onFinish} />
    ) : (
      <>
        <Button grow variant="dangerOutline" label={t('finish.anyway')} onPress={onFinish} />
        <Button grow label={t('finish.keepGoing')} onPress={onClose} />
      </>
    );
  return (
    <Sheet title={t('finish.title', { count })} footer={footer} onClose={onClose}>
      <Text color="softText">{t('finish.text')}</Text>
      <Column gap="none">
        {children.slice(0, MAX_LISTED_CHILDREN).map((child) => (
          <MarkRow
            key={child.id}
            child={child}
            state={marksByChildId.get(child.id)?.state}
            onOpenChild={openChild}
            onMark={onMark}
          />
        ))}
      </Column>
      {children.length > MAX_LISTED_CHILDREN && (
        <Text color="softText">{t('finish.more', { count: children.length - MAX_LISTED_CHILDREN })}</Text>
      )}
    </Sheet>
  );
}
