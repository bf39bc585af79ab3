import { balanceRoutes } from '@bunkbell/core/billing/balance-routes';
import type { Route, RouteInput, RouteOutput } from '@bunkbell/core/common/route';
import { useState } from 'react';
import { useApiQuery } from './api-hooks';

const PENDING_POLL_INTERVAL_MS = 2000;

/** Polls while `isPending` holds for the data. Each read makes the server ask the provider. */
function usePolledQuery<R extends Route>(route: R, input: RouteInput<R>, isPending: (data: RouteOutput<R>) => boolean) {
  const [isPolling, setIsPolling] = useState(false);
  const query = useApiQuery(route, input, { refetchIntervalMs: isPolling && PENDING_POLL_INTERVAL_MS });
  const needsPolling = query.data !== undefined && isPending(query.data);
  if (needsPolling !== isPolling) setIsPolling(needsPolling);
  return query;
}

export function useFamilyBalance() {
  return useApiQuery(balanceRoutes.getFamilyBalance, {});
}

export function useBalance(registrationId: string) {
  return usePolledQuery(balanceRoutes.getBalance, { id: registrationId }, (balance) => balance.hasPendingPayment);
}

export function usePayment(id: string) {
  return usePolledQuery(balanceRoutes.getPayment, { id }, (payment) => payment.status === 'pending');
}

export function usePaymentInstructions() {
  return useApiQuery(balanceRoutes.getPaymentInstructions, {});
}
