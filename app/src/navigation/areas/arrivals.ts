import type { AppArea } from '../area';

export type ArrivalsParamList = Record<never, never>;

export const arrivalsArea: AppArea<ArrivalsParamList> = { screens: {} };
