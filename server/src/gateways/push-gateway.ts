export interface PushGateway {
  /** Called when a signed-in device reports its push token. */
  register(token: string, owner: { userId: string }): Promise<void>;
  /** Called when the device must no longer get that user's pushes, such as after a sign-out. A rejection is retried. */
  unregister?(token: string, owner: { userId: string }): Promise<void>;
  send(userIds: string[], title: string, body: string, data: Record<string, string>): Promise<void>;
}
