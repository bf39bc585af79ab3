import type { AppArea } from '../area';

export type MedicalParamList = Record<never, never>;

export const medicalArea: AppArea<MedicalParamList> = { screens: {} };
