export type SyncEvent = { type: 'facts.stored'; sessionId: string };
