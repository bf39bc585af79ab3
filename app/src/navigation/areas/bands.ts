import type { AppArea } from '../area';

export type BandsParamList = Record<never, never>;

export const bandsArea: AppArea<BandsParamList> = { screens: {} };
