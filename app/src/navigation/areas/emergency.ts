import type { AppArea } from '../area';

export type EmergencyParamList = Record<never, never>;

export const emergencyArea: AppArea<EmergencyParamList> = { screens: {} };
