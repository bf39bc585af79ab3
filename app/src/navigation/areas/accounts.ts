import type { AppArea } from '../area';

export type AccountsParamList = Record<never, never>;

export const accountsArea: AppArea<AccountsParamList> = { screens: {} };
