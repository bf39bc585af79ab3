import type { Role } from '@bunkbell/core/accounts/roles';
import { getChildKey, type FamilyRow } from '@bunkbell/core/imports/family-row';
import type { RowOutcome } from '@bunkbell/core/imports/schemas';
import { SELF_LINK_MESSAGE } from '../accounts/guardians';
import type { ActorContext, Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';

const OTHER_GUARDIAN_PROBLEM =
  'A child with this name and date of birth has another guardian. Link or invite this parent from People';

export type MatchedRow = FamilyRow & { outcome: RowOutcome };

/** The users, of any organisation, whose emails `rows` name. */
export async function findParentsByEmail(context: Context, rows: FamilyRow[]) {
  const users = await context.db
    .selectFrom('users')
    .select(['id', 'orgId', 'email', 'roles', 'accountStatus'])
    .where('email', '=', matchAny(rows.map((row) => row.parentEmail)))
    .$narrowType<{ roles: Role[] }>()
    .execute();
  return new Map<string | null, (typeof users)[number]>(users.map((user) => [user.email, user]));
}

/** The guardians' ids of each of the organisation's children, under its current key and the one it was imported with. */
async function findGuardianIdsByChildKey(context: ActorContext): Promise<Map<string, string[]>> {
  const links = await context.db
    .selectFrom('children')
    .innerJoin('guardians', 'guardians.childId', 'children.id')
    .leftJoin('importedChildren', 'importedChildren.childId', 'children.id')
    .select(['searchName', 'dob', 'childKey', 'userId'])
    .where('orgId', '=', context.actor.orgId)
    .execute();
  const guardianIdsByKey = new Map<string, string[]>();
  for (const link of links) {
    for (const key of new Set([getChildKey(link), link.childKey])) {
      if (key) guardianIdsByKey.set(key, [...(guardianIdsByKey.get(key) ?? []), link.userId]);
    }
  }
  return guardianIdsByKey;
}

/** Decides each row's outcome against the organisation's records. An import never adds a guardian to a known child. */
export async function matchRows(context: ActorContext, rows: FamilyRow[]): Promise<MatchedRow[]> {
  const parentsByEmail = await findParentsByEmail(context, rows);
  const guardianIdsByKey = await findGuardianIdsByChildKey(context);

  return rows.map((row): MatchedRow => {
    const excludeRow = (...problems: string[]): MatchedRow => ({ ...row, problems, outcome: 'leftOut' });
    if (row.problems.length > 0) return excludeRow(...row.problems);
    const parent = parentsByEmail.get(row.parentEmail);
    const guardianIds = guardianIdsByKey.get(getChildKey(row));
    if (parent && guardianIds?.includes(parent.id)) return { ...row, outcome: 'existing' };
    if (guardianIds) return excludeRow(OTHER_GUARDIAN_PROBLEM);
    if (parent && parent.orgId !== context.actor.orgId) return excludeRow('This email address can’t be used here');
    if (parent?.id === context.actor.userId) return excludeRow(SELF_LINK_MESSAGE);
    if (parent?.accountStatus === 'removed')
      return excludeRow('This parent was removed. Invite them again from People');
    return { ...row, outcome: 'new' };
  });
}
