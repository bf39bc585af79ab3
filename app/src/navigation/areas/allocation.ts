import type { AppArea } from '../area';

export type AllocationParamList = Record<never, never>;

export const allocationArea: AppArea<AllocationParamList> = { screens: {} };
