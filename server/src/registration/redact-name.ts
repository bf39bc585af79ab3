import { foldSearchText } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import type { Child } from '@bunkbell/core/registration/schemas';
import { escapeRegExp } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { ActorContext } from '../platform/context';
import type { DB } from '../platform/database/tables';

const REPLACEMENT_TEXT = '[name removed]';

/** A column of text that staff typed, in a table whose rows outlive a child. */
interface TextColumn {
  table: keyof DB;
  column: string;
  scope: RawBuilder<unknown>;
  /** The rows in which the first name alone means this child. */
  concernsChild: RawBuilder<unknown>;
}

function listTextColumns(orgId: string, child: Child): TextColumn[] {
  const scope = sql`org_id = ${orgId}`;
  const inChildSessions = sql`session_id = any(${child.registrations.map(({ sessionId }) => sessionId)})`;
  const familyThreadIds = sql`(select id from threads where parent_id = any(${child.guardians.map(({ id }) => id)}))`;
  const unaccountedEmergencyIds = sql`(
    select emergencies.id from roll_marks join emergencies on emergencies.id = roll_call_id
    where child_id = ${child.id} group by emergencies.id having bool_and(state <> 'safe' or at > ended_at)
  )`;
  const overrideReason = { column: 'overrideReason', scope: inChildSessions };
  return [
    { table: 'threads', column: 'subject', scope, concernsChild: sql`id in ${familyThreadIds}` },
    { table: 'messages', column: 'body', scope, concernsChild: sql`thread_id in ${familyThreadIds}` },
    { table: 'messages', column: 'searchText', scope, concernsChild: sql`thread_id in ${familyThreadIds}` },
    { table: 'emergencies', ...overrideReason, concernsChild: sql`id in ${unaccountedEmergencyIds}` },
    { table: 'emergencyActions', ...overrideReason, concernsChild: sql`emergency_id in ${unaccountedEmergencyIds}` },
  ];
}

/** A PostgreSQL regular expression that matches any of `names` as whole words of `column`. */
function buildNamePattern(column: string, names: string[]): string {
  // Search text is folded, which turns "Theo’s" into "theos".
  const alternatives = names.map((name) =>
    column === 'searchText' ? `${escapeRegExp(foldSearchText(name))}s?` : escapeRegExp(name),
  );
  return `(?<!\\w)(${alternatives.join('|')})(?!\\w)`;
}

/** Replaces the child's name in messages and in the reasons for emergency overrides. Call it before the deletion. */
export async function redactChildName(context: ActorContext, child: Child): Promise<void> {
  async function replaceNames({ table, column, scope }: TextColumn, names: string[], condition: RawBuilder<unknown>) {
    const [text, pattern] = [sql.ref(column), buildNamePattern(column, names)];
    await sql`
      update ${sql.table(table)} set ${text} = regexp_replace(${text}, ${pattern}, ${REPLACEMENT_TEXT}, 'g')
      where ${scope} and ${condition} and ${text} ~ ${pattern}`.execute(context.db);
  }

  const fullName = getFullName(child);
  for (const textColumn of listTextColumns(context.actor.orgId, child)) {
    await replaceNames(textColumn, [fullName, child.firstName], textColumn.concernsChild);
    // A parent can give a child any name, and could otherwise strike any words from other families' messages.
    if (context.scope === 'organisation') await replaceNames(textColumn, [fullName], sql`true`);
  }
}
