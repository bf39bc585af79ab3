import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import type { AllocationKind, Camper } from '@bunkbell/core/allocation/schemas';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import { Button, confirmAction } from '../common';
import { joinCamperNames } from './describe-allocation';

const DELETE_ROUTES = { room: allocationRoutes.deleteRoom, group: allocationRoutes.deleteGroup };

interface DeleteTargetButtonProps {
  kind: AllocationKind;
  target: { id: string; name: string };
  members: Camper[];
  onDeleted: () => void;
}

/** Deletes a room or group, after naming the children who will be left without one. */
export function DeleteTargetButton({ kind, target: { id, name }, members, onDeleted }: DeleteTargetButtonProps) {
  const t = useStrings('allocation');
  const deleteTarget = useApiMutation(DELETE_ROUTES[kind]);

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deleteTitle', { name }),
      text: t(`${kind}.deleteText`, { count: members.length, names: joinCamperNames(members) }),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteTarget({ id });
    onDeleted();
  }

  return <Button variant="dangerOutline" icon="trash-outline" label={t(`${kind}.delete`)} onPress={confirmDelete} />;
}
