import type { Context } from '../platform/context';
import { listUserIdsWithRoles, notifyStaff, type StaffNotification } from '../platform/recipients';

export async function notifyMedics(
  context: Context,
  orgId: string,
  notification: Omit<StaffNotification, 'actionLabel'>,
): Promise<void> {
  const userIds = await listUserIdsWithRoles(context, orgId, ['medic']);
  await notifyStaff(context, userIds, { ...notification, actionLabel: 'Open Medical' });
}
