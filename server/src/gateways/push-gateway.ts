export interface PushGateway {
  /** Called when a signed-in device reports its push token. */
  register(token: string, owner: { userId: string }): Promise<void>;
  send(userIds: string[], title: string, body: string, data: Record<string, string>): Promise<void>;
}
