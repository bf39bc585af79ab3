import { sql, type RawBuilder } from 'kysely';

/** SQL expression: the balance of the registration that `registrationIdColumn` names, such as `registrations.id`. */
export function buildBalanceSql(registrationIdColumn: string): RawBuilder<number> {
  return sql`(select coalesce(sum(amount_minor), 0) from line_items where registration_id = ${sql.ref(registrationIdColumn)})`;
}

/** SQL expression: whether that registration has a payment or a refund that is still processing. */
export function buildHasPendingPaymentSql(registrationIdColumn: string): RawBuilder<boolean> {
  return sql`exists (select from payments where registration_id = ${sql.ref(registrationIdColumn)} and status = 'pending')`;
}

export const BALANCE_COLUMNS = [
  buildBalanceSql('registrations.id').as('balanceMinor'),
  buildHasPendingPaymentSql('registrations.id').as('hasPendingPayment'),
] as const;
