export const SESSION_STATUSES = ['draft', 'open', 'running', 'closed'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

/** The usual next status. A session may also return to an earlier one, to correct a mistake. */
export const NEXT_SESSION_STATUS = {
  draft: 'open',
  open: 'running',
  running: 'closed',
  closed: null,
} as const satisfies Record<SessionStatus, SessionStatus | null>;
