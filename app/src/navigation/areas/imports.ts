import type { AppArea } from '../area';

export type ImportsParamList = Record<never, never>;

export const importsArea: AppArea<ImportsParamList> = { screens: {} };
