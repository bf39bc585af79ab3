import type { FactKindName, UploadKindName } from '@bunkbell/core/sync/facts';
import { bandsFactStores } from '../bands/sync';
import { emergencyFactStores } from '../emergency/sync';
import { medicalFactStores } from '../medical/sync';
import { rollcallFactStores } from '../rollcall/sync';
import type { FactReader, FactWriter } from './fact-store';

/** Marks have a write path of their own, which needs no transaction. */
export type TransactionalKindName = Exclude<UploadKindName, 'rollMarks'>;

export const FACT_STORES: Record<FactKindName, FactReader> & Record<TransactionalKindName, FactWriter> = {
  ...rollcallFactStores,
  ...emergencyFactStores,
  ...bandsFactStores,
  ...medicalFactStores,
};
