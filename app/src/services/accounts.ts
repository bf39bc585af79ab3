import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { LinkPurpose } from '@bunkbell/core/accounts/schemas';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { callApi } from '../api/client';
import { confirmAction } from '../components/common';

/** Whom a link is for. It is read once, because a refresh just after the link's use would report it as used. */
export function useLinkHolder(purpose: LinkPurpose, token: string) {
  return useQuery({
    queryKey: ['linkHolder', token],
    queryFn: () => callApi(accountsRoutes.checkLink, { purpose, token }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function confirmSendingInvites(count: number): Promise<boolean> {
  return confirmAction({
    icon: 'mail',
    title: t('accounts:people.sendAllTitle'),
    text: t('accounts:people.sendAllText'),
    confirmLabel: t('accounts:people.sendAll', { count }),
  });
}
