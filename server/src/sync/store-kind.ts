import type { FactSet, UploadRecords } from '@bunkbell/core/sync/facts';
import type { Refusal } from '@bunkbell/core/sync/routes';
import { runInTransaction, type ActorContext } from '../platform/context';
import { isConnectionError } from '../platform/database/connection';
import { ForbiddenError, HttpError } from '../platform/errors';
import { FACT_STORES, type TransactionalKindName } from './fact-stores';
import { publishFacts } from './publish-facts';

/** The outcome of storing some records of an upload. */
export interface StoreResult {
  factSets: Partial<FactSet>[];
  superseded: Partial<FactSet>;
  refused: Refusal[];
}

// SQLSTATE classes 22 (data exception) and 23 (constraint violation) are caused by the record. Others may pass.
const RECORD_ERROR_CODE = /^2[23]/;

function isCausedByRecord(error: Error & { code?: string }): boolean {
  if (error instanceof HttpError) return true;
  return error.code === undefined ? !isConnectionError(error) : RECORD_ERROR_CODE.test(error.code);
}

function toFactSet(kindName: string, facts: unknown[]): Partial<FactSet> {
  return { [kindName]: facts };
}

function storeBatch(
  outerContext: ActorContext,
  name: TransactionalKindName,
  batch: { id: string }[],
  records: UploadRecords,
): Promise<StoreResult> {
  return runInTransaction(outerContext, async (context) => {
    const store = FACT_STORES[name];
    const addedFactSets: Partial<FactSet>[] = [];
    const refused: Refusal[] = [];
    const facts = await store.storeFacts(context, batch, {
      records,
      refuseRecord: (id, code, message) => refused.push({ id, code, message }),
      addFacts: (factSet) => addedFactSets.push(factSet),
    });

    // The phone deletes every record that is not refused, so none may go unanswered.
    const answeredIds = new Set([...facts, ...refused].map(({ id }) => id));
    const { code, message } = new ForbiddenError();
    for (const { id } of batch) if (!answeredIds.has(id)) refused.push({ id, code, message });

    const batchIds = new Set(batch.map(({ id }) => id));
    const uploadedFacts = facts.filter(({ id }) => batchIds.has(id));
    for (const factSet of [toFactSet(name, uploadedFacts), ...addedFactSets]) publishFacts(context, factSet);

    const winners = store.selectWinners?.(facts) ?? facts;
    const winnerIds = new Set(winners.map(({ id }) => id));
    const losers = uploadedFacts.filter(({ id }) => !winnerIds.has(id));
    return { factSets: [toFactSet(name, winners), ...addedFactSets], superseded: toFactSet(name, losers), refused };
  });
}

/** Stores one kind of an upload. A record that cannot be stored is refused, and holds up no other. */
export async function storeKind(
  context: ActorContext,
  name: TransactionalKindName,
  records: UploadRecords,
  batch: { id: string }[] = records[name],
): Promise<StoreResult[]> {
  try {
    return [await storeBatch(context, name, batch, records)];
  } catch (error) {
    if (!(error instanceof Error) || !isCausedByRecord(error)) throw error;
    if (batch.length > 1) {
      const results: StoreResult[] = [];
      for (const record of batch) results.push(...(await storeKind(context, name, records, [record])));
      return results;
    }
    if (!(error instanceof HttpError)) context.log.error({ err: error }, `storing a record of ${name} failed`);
    const { code, message } =
      error instanceof HttpError ? error : { code: 'internal', message: 'The server couldn’t save this. Try again.' };
    return [{ factSets: [], superseded: {}, refused: batch.map(({ id }) => ({ id, code, message })) }];
  }
}
