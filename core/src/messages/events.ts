export const MESSAGES_CHANNEL = 'messages';

export type MessageEvent = { type: 'message.new'; messageId: string };
