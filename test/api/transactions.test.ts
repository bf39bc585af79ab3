import { runInTransaction } from '@bunkbell/server/platform/context';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();

test('two transactions that deadlock both commit, once each', async () => {
  const lockedKeys = new Set();
  const committedKeys = [];
  const takeLocks = (firstKey, secondKey) =>
    runInTransaction(server.context, async ({ db, runAfterCommit }) => {
      runAfterCommit(() => committedKeys.push(firstKey));
      await sql`select pg_advisory_xact_lock(${firstKey})`.execute(db);
      lockedKeys.add(firstKey);
      await vi.waitUntil(() => lockedKeys.has(secondKey), { timeout: 10_000 });
      await sql`select pg_advisory_xact_lock(${secondKey})`.execute(db);
    });

  await Promise.all([takeLocks(0, 1), takeLocks(1, 0)]);

  expect(committedKeys.sort()).toEqual([0, 1]);
});
