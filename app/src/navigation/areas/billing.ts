import type { AppArea } from '../area';

export type BillingParamList = Record<never, never>;

export const billingArea: AppArea<BillingParamList> = { screens: {} };
