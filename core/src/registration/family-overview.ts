import { minBy } from 'es-toolkit/array';
import type { BalanceFacts } from '../billing/balance-state';
import type { Session } from '../sessions/schemas';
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

export function isPayable({ balanceMinor, hasPendingPayment }: BalanceFacts): boolean {
  return balanceMinor > 0 && !hasPendingPayment;
}

/** False for a cancelled registration with nothing left to settle, where "Paid" would mislead. */
export function hasBalanceToShow({ status, balanceMinor, hasPendingPayment }: BalanceFacts): boolean {
  return status !== 'cancelled' || balanceMinor !== 0 || hasPendingPayment;
}

/** The stay with the family's next journey: a homecoming if the child is at camp, and otherwise an arrival. */
export function findNextStay(registrations: FamilyRegistration[]): FamilyRegistration | undefined {
  const stays = registrations
    .filter(isCurrentRegistration)
    .filter(({ status }) => status === 'accepted' || status === 'checkedIn');
  return minBy(stays, ({ status, session }) =>
    Date.parse(status === 'checkedIn' ? session.endDate : session.startDate),
  );
}

/** The open sessions that `child` is not registered for. A new child can take any open session. */
export function listAvailableSessions(sessions: Session[], child: Child | undefined): Session[] {
  const liveRegistrations = child?.registrations.filter(({ status }) => status !== 'cancelled') ?? [];
  return sessions.filter(
    ({ id, status }) => status === 'open' && !liveRegistrations.some(({ sessionId }) => sessionId === id),
  );
}

export type FamilyTask =
  { kind: 'register' | 'medical' | 'contacts' } | { kind: 'consents' | 'pay'; registrationId: string };

/** The most urgent thing that the guardians have to do for `child`. Safety comes before money. */
export function getNextTask({ registrations, isMedicalComplete, emergencyContacts }: Child): FamilyTask | null {
  const isRegistered = registrations.some(isCurrentRegistration);
  const unconsented = registrations.find(hasPendingConsents);
  const unpaid = registrations.find(isPayable);
  if (isRegistered && !isMedicalComplete) return { kind: 'medical' };
  if (unconsented) return { kind: 'consents', registrationId: unconsented.id };
  if (isRegistered && emergencyContacts.length === 0) return { kind: 'contacts' };
  if (unpaid) return { kind: 'pay', registrationId: unpaid.id };
  return isRegistered ? null : { kind: 'register' };
}
