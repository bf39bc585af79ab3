import type { AppArea } from '../area';

export type RegistrationParamList = Record<never, never>;

export const registrationArea: AppArea<RegistrationParamList> = { screens: {} };
