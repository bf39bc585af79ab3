import { getChildKey } from '@bunkbell/core/imports/family-row';
import type { importsRoutes } from '@bunkbell/core/imports/routes';
import type { ImportResult } from '@bunkbell/core/imports/schemas';
import { chunk, groupBy, partition } from 'es-toolkit';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { runAccessChange, setRoles } from '../accounts/access-changes';
import { upsertInvitees } from '../accounts/invites';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, type ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { publishEvent } from '../platform/realtime/publish';
import { findParentsByEmail, matchRows, type MatchedRow } from './match-rows';
import { readUpload } from './preview-import';

// Bounds the time that preparing one statement holds the event loop.
const INSERT_BATCH_SIZE = 2000;

/** Adds the parents who have no account. One who has keeps their details, and gains the parent role. */
async function addParents(context: ActorContext, rows: MatchedRow[]): Promise<void> {
  const parentsByEmail = await findParentsByEmail(context, rows);
  for (const parent of parentsByEmail.values()) {
    if (parent.orgId === context.actor.orgId) await setRoles(context, parent, [...parent.roles, 'parent']);
  }
  const newParents = Object.entries(groupBy(rows, (row) => String(row.parentEmail)))
    .filter(([email]) => !parentsByEmail.has(email))
    .map(([email, siblings]) => ({
      email,
      name: siblings.find((row) => row.parentName)?.parentName ?? undefined,
      phone: siblings.find((row) => row.parentPhone)?.parentPhone,
    }));
  await upsertInvitees(context, newParents, ['parent']);
}

async function addChildren(context: ActorContext, rows: MatchedRow[], importId: string): Promise<void> {
  const records = rows.map((row) => ({ ...row, id: randomUUID(), key: getChildKey(row) }));
  await sql`
    with family as (
      select child.*, (select id from users where email = child."parentEmail" and org_id = ${context.actor.orgId}) as parent_id
      from json_to_recordset(${JSON.stringify(records)}) as child (
        id uuid, key text, "firstName" text, "lastName" text, "searchName" text, dob date, gender gender, "parentEmail" text
      )
    ), new_children as (
      insert into children (id, org_id, parent_id, first_name, last_name, search_name, dob, gender, created_at)
      select id, ${context.actor.orgId}, parent_id, "firstName", "lastName", "searchName", dob, gender, ${getNow(context)}
      from family
    ), new_guardians as (
      insert into guardians (child_id, user_id) select id, parent_id from family
    )
    insert into imported_children (child_id, import_id, child_key) select id, ${importId}, key from family`.execute(
    context.db,
  );
}

/** Counted from the table, so that a repeat of request `importId` reports what the first one added. */
async function countAddedChildren(context: ActorContext, importId: string): Promise<number> {
  const { childCount } = await context.db
    .selectFrom('importedChildren')
    .select((builder) => builder.fn.countAll<number>().as('childCount'))
    .where('importId', '=', importId)
    .executeTakeFirstOrThrow();
  return childCount;
}

export async function importFamilies(
  outerContext: ActorContext,
  { id = randomUUID(), ...upload }: HandlerInput<typeof importsRoutes.importFamilies>,
): Promise<ImportResult> {
  const { questions, rows } = await readUpload(outerContext, upload);
  if (questions[0]) throw new RuleError('import_has_questions', questions[0].message);

  return runAccessChange(outerContext, async (context) => {
    const [leftOutRows, keptRows] = partition(await matchRows(context, rows), (row) => row.outcome === 'leftOut');
    const newRows = keptRows.filter((row) => row.outcome === 'new');
    for (const batch of chunk(newRows, INSERT_BATCH_SIZE)) {
      await addParents(context, batch);
      await addChildren(context, batch, id);
    }
    if (newRows.length > 0) {
      await recordAudit(context, {
        action: 'import.completed',
        subjectId: id,
        details: { childCount: newRows.length },
      });
      publishEvent(context, { orgId: context.actor.orgId, roles: ['parent'] }, { type: 'data.changed' });
    }

    const addedCount = await countAddedChildren(context, id);
    const parents = [...(await findParentsByEmail(context, keptRows)).values()];
    return {
      addedCount,
      existingCount: keptRows.length - addedCount,
      leftOutRows,
      uninvitedUserIds: parents.filter((parent) => parent.accountStatus === 'notInvited').map((parent) => parent.id),
    };
  });
}
