import type { RollCall, RollMark } from '@bunkbell/core/rollcall/schemas';
import type { UploadRecords } from '@bunkbell/core/sync/facts';
import type { FactReader, FactWriter } from '../sync/fact-store';
import { storeRollCalls } from './store-roll-calls';

const rollCalls: FactReader<RollCall> & FactWriter<UploadRecords['rollCalls'][number], RollCall> = {
  table: 'rollCalls',
  selectFacts: ({ db }) => db.selectFrom('rollCalls').selectAll(),
  storeFacts: storeRollCalls,
};

const rollMarks: FactReader<RollMark> = {
  table: 'rollMarks',
  selectFacts: ({ db }) => db.selectFrom('rollMarks').selectAll().orderBy('xid'),
};

export const rollcallFactStores = { rollCalls, rollMarks };
