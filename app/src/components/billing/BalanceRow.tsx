import type { BalanceSummary } from '@bunkbell/core/billing/balances';
import { getFullName } from '@bunkbell/core/registration/child';
import { t } from 'i18next';
import type { ComponentProps } from 'react';
import { IconTile, ListRow } from '../common';
import { ChildAvatar } from '../registration/ChildAvatar';

export function getChildLabel({ child }: BalanceSummary): string {
  return child ? getFullName(child) : t('billing:deletedChild');
}

/** A `ListRow` that leads with the balance's child. */
export function BalanceRow({
  balance,
  ...rowProps
}: { balance: BalanceSummary } & Partial<ComponentProps<typeof ListRow>>) {
  const leading = balance.child ? <ChildAvatar child={balance.child} /> : <IconTile name="person-remove" />;
  return <ListRow leading={leading} title={getChildLabel(balance)} {...rowProps} />;
}
