import { overrideReasonSchema } from '@bunkbell/core/emergency/actions';
import type { Board } from '@bunkbell/core/emergency/board';
import type { Emergency } from '@bunkbell/core/emergency/emergency';
import { getFullName } from '@bunkbell/core/registration/child';
import type { Roster } from '@bunkbell/core/sync/roster';
import * as z from 'zod';
import { Button, Notice, Section, Sheet, TextField } from '../../../components/common';
import { useForm } from '../../../hooks/useForm';
import { useStrings } from '../../../i18n/useStrings';
import { createAction, recordActions } from '../../../services/emergency-commands';
import { useIsBoardLive } from '../../../services/emergency-channel';
import { RestartButtons } from '../RestartButtons';

const MAX_NAMED_CHILDREN = 5;

interface EndSheetProps {
  emergency: Emergency;
  roster: Roster;
  board: Board;
  onClose: () => void;
}

function listUnaccountedNames({ countedChildIds, safeMarksByChildId }: Board, roster: Roster): string {
  const children = roster.children.filter(({ id }) => countedChildIds.has(id) && !safeMarksByChildId.has(id));
  const names = children.slice(0, MAX_NAMED_CHILDREN).map(getFullName).join(', ');
  return children.length > MAX_NAMED_CHILDREN ? `${names}…` : names;
}

export function EndSheet({ emergency, roster, board, onClose }: EndSheetProps) {
  const t = useStrings('emergency');
  const isLive = useIsBoardLive(emergency.id);
  const { unaccounted, total } = board.counts;
  const needsOverride = unaccounted > 0;
  const form = useForm({
    schema: z.object({ overrideReason: overrideReasonSchema.min(needsOverride ? 1 : 0, t('end.reasonRequired')) }),
    initialValues: { overrideReason: '' },
    async onSubmit({ overrideReason }) {
      await recordActions(createAction('end', emergency, { overrideReason: needsOverride ? overrideReason : null }));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('end.title')}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={
        <Button
          grow
          variant={needsOverride ? 'danger' : 'good'}
          label={t(needsOverride ? 'end.override' : 'end.title')}
          onPress={form.submitForm}
        />
      }
    >
      {needsOverride ? (
        <>
          <Notice
            tone="danger"
            text={t('end.blocked', { count: unaccounted, names: listUnaccountedNames(board, roster) })}
          />
          <TextField
            lineCount={2}
            label={t('end.reason')}
            hint={t('end.reasonHint')}
            {...form.bindField('overrideReason')}
          />
        </>
      ) : (
        <Notice tone="good" text={t('end.allSafe', { count: total })} />
      )}
      {!isLive && <Notice tone="warning" icon="cloud-offline" text={t('end.stale')} />}
      <Section title={t('end.notOver')}>
        <RestartButtons emergency={emergency} />
      </Section>
    </Sheet>
  );
}
