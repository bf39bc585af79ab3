import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useCampStore, useTabLockStore } from '../../store/camp-store';
import { useSignInStore } from '../../store/sign-in-store';
import { clearCampData, restartSync, stopSync } from '../../sync/sync-lifecycle';
import { Notice, showErrorToast } from '../common';

/** Syncs while the user has a staff role. It is mounted for every user, so that losing that role clears the device. */
export function SyncRuntime() {
  const t = useStrings('sync');
  const token = useSignInStore((state) => state.signIn?.token);
  const { roles } = useProfile().user;
  const staffRoleKey = STAFF_ROLES.filter((role) => roles.includes(role)).join();
  const takeOver = useTabLockStore((tabLock) => tabLock.takeOver);
  const hasFailed = useCampStore((camp) => camp.status === 'failed');

  useEffect(() => {
    if (staffRoleKey) restartSync();
    else clearCampData().catch(showErrorToast);
    return stopSync;
  }, [token, staffRoleKey]);

  if (takeOver)
    return <Notice banner tone="warning" icon="browsers" text={t('otherTab.takeOver')} onPress={takeOver} />;
  if (!hasFailed) return null;
  return (
    <SafeAreaView edges={['top']}>
      <Notice banner tone="danger" text={t('notRunning')} onPress={restartSync} />
    </SafeAreaView>
  );
}
