import type { Invitee } from '@bunkbell/core/accounts/inputs';
import type { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { SETUP_STEPS, type Organisation, type Setup, type SetupStep } from '@bunkbell/core/accounts/schemas';
import { getCurrencyDecimals } from '@bunkbell/core/billing/money';
import { DOCUMENT_LOCALE } from '@bunkbell/core/common/date-format';
import { sql } from 'kysely';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext, type Context } from '../platform/context';
import { BadInputError, RuleError } from '../platform/errors';
import { publishEvent } from '../platform/realtime/publish';
import { EmailTakenError, sendOperatorInvite, upsertInvitees } from './invites';
import { getOrganisation } from './profile';

const CURRENCY_CODES = Intl.supportedValuesOf('currency');

/** Served to the app, because Hermes has neither `Intl.supportedValuesOf` nor `Intl.DisplayNames`. */
export function getRegionOptions() {
  const currencyNames = new Intl.DisplayNames(DOCUMENT_LOCALE, { type: 'currency' });
  return Promise.resolve({
    timezones: Intl.supportedValuesOf('timeZone'),
    currencies: CURRENCY_CODES.map((code) => ({ code, name: currencyNames.of(code) ?? code })),
  });
}

function assertKnownCurrency(currency: string): void {
  if (!CURRENCY_CODES.includes(currency)) throw new BadInputError(`${currency} isn’t a currency code.`, 'currency');
}

/** Creates an organisation and invites its first user. Returns the URL of the invite. */
export function createOrganisation(
  outerContext: Context,
  fields: Pick<Organisation, 'name' | 'currency' | 'timezone'> & { id?: string },
  admin: Invitee,
): Promise<string> {
  assertKnownCurrency(fields.currency);
  return runInTransaction(outerContext, async (transactionContext) => {
    const { id: orgId } = await transactionContext.db
      .insertInto('organisations')
      .values({ ...fields, createdAt: getNow(transactionContext) })
      .returning('id')
      .executeTakeFirstOrThrow();
    const context = { ...transactionContext, actor: { orgId, userId: null } };
    await recordAudit(context, { action: 'organisation.created', subjectId: orgId });
    const users = await upsertInvitees(context, [admin], ['coordinator', 'admin']);
    if (users.length === 0) throw new EmailTakenError();
    return sendOperatorInvite(context, admin.email);
  });
}

export async function getSetup(context: ActorContext): Promise<Setup> {
  const { orgId } = context.actor;
  const progress: Omit<Setup, 'completedSteps'> & Record<SetupStep, boolean> = await context.db
    .selectFrom('organisations')
    .select([
      sql<boolean>`coalesce(contact_email, contact_phone) is not null`.as('contact'),
      sql<boolean>`exists (select from sessions where org_id = ${orgId})`.as('session'),
      sql<boolean>`exists (select from sessions where org_id = ${orgId} and (fee_minor > 0 or extras <> '[]'))`.as(
        'fees',
      ),
      sql<boolean>`(select count(*) > 1 from users where org_id = ${orgId} and not roles <@ '{parent}')`.as('team'),
      sql<boolean>`exists (select from users where org_id = ${orgId} and 'parent' = any(roles))`.as('families'),
      sql<boolean>`exists (select from sessions where org_id = ${orgId} and status <> 'draft')`.as('open'),
      sql<boolean>`exists (select from line_items where org_id = ${orgId})`.as('isCurrencyLocked'),
      sql<string | null>`(select id from sessions where org_id = ${orgId} order by start_date limit 1)`.as(
        'firstSessionId',
      ),
    ])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return { ...progress, completedSteps: SETUP_STEPS.filter((step) => progress[step]) };
}

async function assertCurrencyChangeAllowed(context: ActorContext, currency: string): Promise<void> {
  assertKnownCurrency(currency);
  const { isCurrencyLocked, completedSteps } = await getSetup(context);
  const createError = (message: string) => new RuleError('currency_locked', message, { currency: message });
  if (isCurrencyLocked) throw createError('The currency can’t change now that a family has been charged.');
  // Fees are stored in minor units, so 300.00 pounds would become 30,000 yen.
  if (
    completedSteps.includes('fees') &&
    getCurrencyDecimals(currency) !== getCurrencyDecimals(context.actor.currency)
  ) {
    throw createError(`${currency} has a different number of decimals. Clear your sessions’ fees and extras first.`);
  }
}

/** A dose record names its due instant. In another time zone, the same dose would be listed again without a record. */
async function assertTimeZoneChangeAllowed(context: ActorContext): Promise<void> {
  const session = await context.db
    .selectFrom('sessions')
    .select('name')
    .where('orgId', '=', context.actor.orgId)
    .where('status', '<>', 'closed')
    .where(sql<boolean>`exists (select from dose_records where session_id = sessions.id)`)
    .executeTakeFirst();
  if (!session) return;
  const message = `Medication is being given in ${session.name}. The time zone can change once that session is closed.`;
  throw new RuleError('timezone_locked', message, { timezone: message });
}

export function updateOrganisation(
  outerContext: ActorContext,
  changes: HandlerInput<typeof accountsRoutes.updateOrganisation>,
): Promise<Organisation> {
  return runInTransaction(outerContext, async (context) => {
    const { orgId } = context.actor;
    if (changes.currency && changes.currency !== context.actor.currency) {
      // FOR UPDATE waits for every transaction that has inserted a row of this organisation, such as a first charge.
      await context.db.selectFrom('organisations').select('id').where('id', '=', orgId).forUpdate().execute();
      await assertCurrencyChangeAllowed(context, changes.currency);
    }
    if (changes.timezone && changes.timezone !== context.actor.timezone) await assertTimeZoneChangeAllowed(context);
    const organisation = await getOrganisation(context, orgId);
    const changedFields = (Object.keys(changes) as (keyof typeof changes)[]).filter(
      (key) => changes[key] !== organisation[key],
    );
    if (changedFields.length === 0) return organisation;

    await context.db.updateTable('organisations').set(changes).where('id', '=', orgId).execute();
    await recordAudit(context, { action: 'organisation.updated', subjectId: orgId, details: { changedFields } });
    // Every open app reloads its profile, which holds these settings.
    publishEvent(context, { orgId }, { type: 'account.changed' });
    return { ...organisation, ...changes };
  });
}
