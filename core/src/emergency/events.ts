import type { Emergency } from './emergency';

/** Sent to every staff socket of the organisation. */
export type EmergencyEvent =
  | { type: 'emergency.started'; emergencyId: string; rollCallId: string; emergency: Emergency }
  | { type: 'emergency.ended'; emergencyId: string; emergency: Emergency };
