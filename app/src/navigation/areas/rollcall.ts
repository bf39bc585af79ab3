import type { AppArea } from '../area';

export type RollcallParamList = Record<never, never>;

export const rollcallArea: AppArea<RollcallParamList> = { screens: {} };
