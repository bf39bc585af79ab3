import { ALL_ROLES, STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { t } from 'i18next';
import { confirmAction } from '../../components/common/ConfirmDialog';
import { SyncRuntime } from '../../components/sync/SyncRuntime';
import { clearCampData, countOutboxRecords } from '../../sync/sync-lifecycle';
import type { AppArea } from '../area';

export type SyncParamList = { UnsentRecords: undefined };

async function confirmSignOut(): Promise<boolean> {
  const count = await countOutboxRecords();
  if (count === 0) return true;
  return confirmAction({
    title: t('sync:signOut.title', { count }),
    text: t('sync:signOut.text'),
    confirmLabel: t('sync:signOut.confirm'),
    cancelLabel: t('sync:signOut.cancel'),
    icon: 'cloud-offline',
    destructive: true,
  });
}

export const syncArea: AppArea<SyncParamList> = {
  screens: {
    UnsentRecords: {
      path: 'unsent',
      access: STAFF_ROLES,
      load: () => import('../../screens/sync/UnsentRecordsScreen'),
    },
  },
  runtime: { roles: ALL_ROLES, load: () => Promise.resolve({ default: SyncRuntime }) },
  confirmSignOut,
  clearUserData: clearCampData,
};
