import type { FamilyRegistration } from './schemas';
import type { RegistrationStatus } from './status';

const ACCEPTED_STATUSES: RegistrationStatus[] = ['accepted', 'checkedIn', 'checkedOut'];

function getPaymentRefusal(registrations: FamilyRegistration[]): string | null {
  const hasPendingPayment = registrations.some((registration) => registration.hasPendingPayment);
  return hasPendingPayment ? 'A payment is still processing. Try again once it has finished.' : null;
}

/** Why the first guardian can't delete the child, or null if they can. */
export function getDeletionRefusal(firstName: string, registrations: FamilyRegistration[]): string | null {
  const accepted = registrations.find(({ status }) => ACCEPTED_STATUSES.includes(status));
  if (!accepted) return getPaymentRefusal(registrations);
  return accepted.status === 'accepted' && accepted.session.status !== 'closed'
    ? `${firstName} has a place at ${accepted.session.name}. Cancel that registration first.`
    : `The camp keeps ${firstName}’s record of ${accepted.session.name}. Ask the camp to erase it once the session is over.`;
}

/** Why an admin can't erase the child, or null if they can. */
export function getErasureRefusal(firstName: string, registrations: FamilyRegistration[]): string | null {
  const current = registrations.find(({ status, session }) => status !== 'cancelled' && session.status !== 'closed');
  if (!current) return getPaymentRefusal(registrations);
  return `${firstName} is registered for ${current.session.name}, which isn’t closed yet.`;
}
