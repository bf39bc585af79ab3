import type { SessionConsent } from '../sessions/schemas';
import type { ConsentRecord } from './schemas';

/** Whether each consent is granted, by its key. */
export type ConsentAnswers = Record<string, boolean>;

/** A field error for each required consent that `answers` does not grant. */
export function getConsentErrors(consents: SessionConsent[], answers: ConsentAnswers): Record<string, string> {
  const missingConsents = consents.filter(({ key, required }) => required && answers[key] !== true);
  return Object.fromEntries(missingConsents.map(({ key }) => [`consents.${key}`, 'The camp needs this consent']));
}

/** The session's consents that have no answer to their current wording, or that are required and were withheld. */
export function listPendingConsents(consents: SessionConsent[], records: ConsentRecord[]): SessionConsent[] {
  return consents.filter(({ key, text, required }) => {
    const record = records.find((candidate) => candidate.key === key && candidate.text === text);
    return !record || (required && !record.granted);
  });
}
