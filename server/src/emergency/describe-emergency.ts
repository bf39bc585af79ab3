import type { Emergency } from '@bunkbell/core/emergency/emergency';

/** "evacuation", or "lockdown drill", for mail, push and PDFs. */
export function getEmergencyName({ type, isDrill }: Pick<Emergency, 'type' | 'isDrill'>): string {
  return isDrill ? `${type} drill` : type;
}
