import { kebabCase } from 'es-toolkit';
import { sql } from 'kysely';
import type { FileDownload } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getToday, runInTransaction, type ActorContext } from '../platform/context';
import { createThreadTask } from '../platform/thread-pool';
import type { ArchiveTask } from './build-archive.worker';
import {
  buildFamilyConditions,
  buildOrganisationConditions,
  INTERNAL_COLUMNS,
  WITHHELD_FROM_ADMINS,
  WITHHELD_FROM_PARENTS,
  type ExportConditions,
  type WithheldColumns,
} from './export-tables';

const buildArchive = createThreadTask<ArchiveTask, Uint8Array>(import.meta.url, 'build-archive');

/** Reads all tables from one snapshot. Each arrives as JSON text, which only the worker thread parses. */
function readTables(
  outerContext: ActorContext,
  conditions: ExportConditions,
  withheldColumns: WithheldColumns,
): Promise<ArchiveTask['tables']> {
  return runInTransaction(outerContext, async ({ db }) => {
    await sql`set transaction isolation level repeatable read`.execute(db);
    const tables = [];
    for (const [tableName, condition] of Object.entries(conditions)) {
      const { rows } = await sql<{ rowsJson: string | null }>`
        select json_agg(exported)::text as rows_json from ${sql.table(tableName)} as exported where ${condition}`.execute(
        db,
      );
      const omittedColumns = [...INTERNAL_COLUMNS, ...(withheldColumns[tableName] ?? [])];
      if (rows[0]?.rowsJson)
        tables.push({ omittedColumns, fileName: `${kebabCase(tableName)}.csv`, rowsJson: rows[0].rowsJson });
    }
    return tables;
  });
}

async function createArchiveDownload(context: ActorContext, task: ArchiveTask): Promise<FileDownload> {
  return {
    fileName: `bunkbell-${getToday(context)}.zip`,
    contentType: 'application/zip',
    bytes: Buffer.from(await buildArchive(task)),
  };
}

export async function exportOrganisation(context: ActorContext): Promise<FileDownload> {
  const tables = await readTables(context, buildOrganisationConditions(context.actor.orgId), WITHHELD_FROM_ADMINS);
  await recordAudit(context, { action: 'organisation.exported' });
  return createArchiveDownload(context, { tables, files: [] });
}

export async function exportFamily(context: ActorContext): Promise<FileDownload> {
  const children = await context.db
    .selectFrom('guardians')
    .leftJoin('childPhotos', 'childPhotos.childId', 'guardians.childId')
    .select(['guardians.childId as id', 'jpeg'])
    .where('userId', '=', context.actor.userId)
    .execute();
  const tables = await readTables(context, buildFamilyConditions(children.map(({ id }) => id)), WITHHELD_FROM_PARENTS);
  const files = children.flatMap(({ id, jpeg }) => (jpeg ? [{ fileName: `photos/${id}.jpg`, bytes: jpeg }] : []));
  await recordAudit(
    context,
    ...children.map(({ id }) => ({ action: 'medicalRecord.exported' as const, subjectId: id })),
  );
  return createArchiveDownload(context, { tables, files });
}
