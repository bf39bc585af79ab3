export const REGISTRATION_STATUSES = [
  'submitted',
  'accepted',
  'waitlisted',
  'cancelled',
  'checkedIn',
  'checkedOut',
] as const;
export type RegistrationStatus = (typeof REGISTRATION_STATUSES)[number];
