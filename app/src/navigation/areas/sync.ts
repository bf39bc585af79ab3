import type { AppArea } from '../area';

export type SyncParamList = Record<never, never>;

export const syncArea: AppArea<SyncParamList> = { screens: {} };
