import type { AppArea } from '../area';

export type ScheduleParamList = Record<never, never>;

export const scheduleArea: AppArea<ScheduleParamList> = { screens: {} };
