import { sql } from 'kysely';
import type { Context } from '../platform/context';

/** SQL expression: the name of the user whom `userIdColumn` names. */
export function selectUserName<Name extends string | null = string>(userIdColumn: string) {
  return sql<Name>`(select name from users where users.id = ${sql.ref(userIdColumn)})`;
}

export function selectDoseRecords({ db }: Context) {
  return db.selectFrom('doseRecords').selectAll().select(selectUserName('byUserId').as('byUserName'));
}

export function selectClinicVisits({ db }: Context) {
  return db.selectFrom('clinicVisits').selectAll().select(selectUserName('byUserId').as('byUserName'));
}
