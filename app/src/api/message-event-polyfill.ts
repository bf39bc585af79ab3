// partysocket constructs a MessageEvent for every frame, and React Native has no such global.
globalThis.MessageEvent ??= class extends Event {
  data: unknown;

  constructor(type: string, init?: { data?: unknown }) {
    super(type);
    this.data = init?.data;
  }
} as unknown as typeof MessageEvent;
