import { sql, type RawBuilder } from 'kysely';
import type { DB } from '../platform/database/tables';

/** The rows of each exported table, as a SQL condition. A table that is not listed is not exported. */
export type ExportConditions = Partial<Record<keyof DB, RawBuilder<unknown>>>;

/** Credentials, and columns that only serve the server's own bookkeeping. */
export const INTERNAL_COLUMNS = [
  'password_hash',
  'checkout_url',
  'search_name',
  'search_text',
  'org_id',
  'xid',
  'revision',
];

/** The columns of each table that an export's reader may not see. */
export type WithheldColumns = Record<string, string[]>;

/** A status change's note can name an illness that a family gave as its reason for cancelling. */
export const WITHHELD_FROM_ADMINS: WithheldColumns = {
  registrations: ['must_see_medic'],
  statusChanges: ['note'],
};

/** A check-out's reason can refer to a release restriction. */
export const WITHHELD_FROM_PARENTS: WithheldColumns = {
  registrations: ['must_see_medic'],
  collections: ['reason'],
  payments: ['resolution_note'],
};

/** Leaves out medical tables, and the check-out records and release restrictions that only staff may see. */
export function buildOrganisationConditions(orgId: string): ExportConditions {
  const inOrganisation = sql`org_id = ${orgId}`;
  const inSessions = sql`session_id in (select id from sessions where ${inOrganisation})`;
  const ofChildren = sql`child_id in (select id from children where ${inOrganisation})`;
  return {
    organisations: sql`id = ${orgId}`,
    users: inOrganisation,
    sessions: inOrganisation,
    children: inOrganisation,
    guardians: ofChildren,
    registrations: inOrganisation,
    statusChanges: sql`registration_id in (select id from registrations where ${inOrganisation})`,
    lineItems: inOrganisation,
    payments: inOrganisation,
    threads: inOrganisation,
    messages: inOrganisation,
    groups: inOrganisation,
    rooms: inOrganisation,
    outings: inOrganisation,
    rosterShifts: inOrganisation,
    rollCalls: inOrganisation,
    rollMarks: inSessions,
    markWithdrawals: inSessions,
    emergencies: inOrganisation,
    emergencyActions: inSessions,
    bands: inOrganisation,
    auditEntries: inOrganisation,
  };
}

/** `releaseRestrictions` is left out: the "do not release to" note is never shown to a parent. */
export function buildFamilyConditions(childIds: string[]): ExportConditions {
  const ofChildren = sql`child_id = any(${childIds})`;
  const ofRegistrations = sql`registration_id in (select id from registrations where ${ofChildren})`;
  return {
    children: sql`id = any(${childIds})`,
    guardians: ofChildren,
    registrations: ofChildren,
    sessions: sql`id in (select session_id from registrations where ${ofChildren})`,
    groups: sql`id in (select group_id from registrations where ${ofChildren})`,
    rooms: sql`id in (select room_id from registrations where ${ofChildren})`,
    statusChanges: ofRegistrations,
    lineItems: ofRegistrations,
    payments: ofRegistrations,
    medicalProfiles: ofChildren,
    medicalChanges: ofChildren,
    medicationOrders: ofChildren,
    medicationReviews: ofChildren,
    doseRecords: ofChildren,
    clinicVisits: ofChildren,
    rollMarks: ofChildren,
    markWithdrawals: ofChildren,
    bands: ofChildren,
    bandEvents: ofChildren,
    collections: ofChildren,
  };
}
