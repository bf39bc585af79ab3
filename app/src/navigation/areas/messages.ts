import type { AppArea } from '../area';

export type MessagesParamList = Record<never, never>;

export const messagesArea: AppArea<MessagesParamList> = { screens: {} };
