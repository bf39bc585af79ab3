import type { RouteTable } from '../common/route';
import { balanceRoutes } from './balance-routes';
import { feeRoutes } from './fee-routes';
import { ledgerRoutes } from './ledger-routes';

export const billingRoutes = { ...feeRoutes, ...balanceRoutes, ...ledgerRoutes } as const satisfies RouteTable;
