export type MessageEvent = { type: 'message.new'; messageId: string };
