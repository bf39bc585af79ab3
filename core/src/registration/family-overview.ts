import { listPendingConsents } from './consents';
import type { Child, FamilyRegistration } from './schemas';

/** Whether the stay is still to come or under way. */
export function isCurrentRegistration({ status, session }: FamilyRegistration): boolean {
  return status !== 'cancelled' && status !== 'checkedOut' && session.status !== 'closed';
}

/** The registrations that a child's card shows: those that are current or unpaid, or else the latest. */
export function listFeaturedRegistrations({ registrations }: Child): FamilyRegistration[] {
  const featured = registrations.filter((entry) => isCurrentRegistration(entry) || entry.balanceMinor > 0);
  return featured.length > 0 ? featured : registrations.slice(-1);
}

export function hasPendingConsents(registration: FamilyRegistration): boolean {
  const pendingConsents = listPendingConsents(registration.session.consents, registration.consents);
  return isCurrentRegistration(registration) && pendingConsents.length > 0;
}

export type FamilyTask = 'register' | 'medical' | 'consents' | 'contacts' | 'pay';

/** The most urgent thing that the guardians have to do for `child`. Safety comes before money. */
export function getNextTask(child: Child): FamilyTask | null {
  const isOwing = child.registrations.some((entry) => entry.balanceMinor > 0 && !entry.hasPendingPayment);
  if (!child.registrations.some(isCurrentRegistration)) return isOwing ? 'pay' : 'register';
  if (!child.isMedicalComplete) return 'medical';
  if (child.registrations.some(hasPendingConsents)) return 'consents';
  if (child.emergencyContacts.length === 0) return 'contacts';
  return isOwing ? 'pay' : null;
}
