export const REGISTRATION_STATUSES = [
  'submitted',
  'accepted',
  'waitlisted',
  'cancelled',
  'checkedIn',
  'checkedOut',
] as const;
export type RegistrationStatus = (typeof REGISTRATION_STATUSES)[number];

/** Every allowed change of status. `checkIn` from `checkedOut` is a child who returns during the session. */
export const STATUS_MOVES = {
  accept: { from: ['submitted', 'waitlisted'], to: 'accepted' },
  cancel: { from: ['submitted', 'waitlisted', 'accepted'], to: 'cancelled' },
  checkIn: { from: ['accepted', 'checkedOut'], to: 'checkedIn' },
  undoCheckIn: { from: ['checkedIn'], to: 'accepted' },
  checkOut: { from: ['checkedIn'], to: 'checkedOut' },
} as const satisfies Record<string, { from: RegistrationStatus[]; to: RegistrationStatus }>;
export type StatusMove = keyof typeof STATUS_MOVES;

export function isMoveAllowed(move: StatusMove, status: RegistrationStatus): boolean {
  return STATUS_MOVES[move].from.some((allowedStatus) => allowedStatus === status);
}
