import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { callApi } from '../../api/client';
import type { PushPort } from '../../device/alert-ports';
import { useDevicePorts } from '../../device/ports';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useHasRole } from '../../hooks/useProfile';
import { createComponentQuery } from '../../navigation/lazy-components';
import { openScreenPath } from '../../navigation/linking';
import { useNotificationPermission, usePushPort } from '../../services/emergency-notifications';
import { useConnectionStore } from '../../store/connection-store';
import { getToken, useSignInStore } from '../../store/sign-in-store';

/** A chunk of its own, which parents never download. */
function StaffRuntime() {
  const EmergencyRuntime = useQuery(createComponentQuery('EmergencyRuntime', () => import('./EmergencyRuntime'))).data
    ?.default;
  return EmergencyRuntime && <EmergencyRuntime />;
}

/** Keeps the server's copy of the push token current. The server stores it with the sign-in, and deletes both at sign-out. */
function PushRegistration({ push }: { push: PushPort }) {
  const { permission } = useNotificationPermission();
  const isSocketLive = useConnectionStore((connection) => connection.isSocketLive);
  const isAppActive = useIsAppActive();
  const reportedTokenRef = useRef<string | null>(undefined);

  useEffect(() => {
    async function reportToken(): Promise<void> {
      const token = permission === 'granted' ? await push.getToken() : null;
      if (token === reportedTokenRef.current) return;
      await (token ? callApi(accountsRoutes.setPushToken, { token }) : callApi(accountsRoutes.deletePushToken, {}));
      reportedTokenRef.current = token;
    }
    const isAnswered = permission === 'granted' || permission === 'denied';
    // A failure is retried at the next reconnect or return to the foreground, which also picks up a rotated token.
    if (isAnswered && isSocketLive && isAppActive) reportToken().catch(console.warn);
  }, [push, permission, isSocketLive, isAppActive]);

  useEffect(
    () => () => {
      if (!getToken()) push.revokeToken().catch(console.warn);
    },
    [push],
  );
  return null;
}

export default function NotificationRuntime() {
  const { notifications } = useDevicePorts().alerts;
  const push = usePushPort();
  const signInToken = useSignInStore((state) => state.signIn?.token);
  const isStaff = useHasRole(...STAFF_ROLES);
  useEffect(() => notifications.addTapListener(openScreenPath), [notifications]);
  return (
    <>
      {push && <PushRegistration key={signInToken} push={push} />}
      {isStaff && <StaffRuntime />}
    </>
  );
}
