import { createEmptyFactSet, UPLOAD_KIND_NAMES, type FactSet } from '@bunkbell/core/sync/facts';
import { getNow, type ActorContext } from '../platform/context';
import { storeMarks } from '../rollcall/store-marks';
import { parseUpload, type UploadInput } from './parse-upload';
import { storeKind, type StoreResult } from './store-kind';

function concatenateFactSets(factSets: Partial<FactSet>[]): Partial<FactSet> {
  const factsByKind: Record<string, unknown[]> = {};
  for (const [name, facts] of factSets.flatMap((factSet) => Object.entries(factSet))) {
    factsByKind[name] = (factsByKind[name] ?? []).concat(facts);
  }
  return factsByKind;
}

/** Each kind commits separately. An upload that fails midway is sent again, and repeats change nothing. */
export async function uploadFacts(context: ActorContext, input: UploadInput) {
  const { records, refused } = parseUpload(context, input);
  const results: StoreResult[] = [];
  for (const name of UPLOAD_KIND_NAMES) {
    if (records[name].length === 0) continue;
    if (name === 'rollMarks') results.push(await storeMarks(context, records.rollMarks));
    else results.push(...(await storeKind(context, name, records)));
  }
  return {
    ...createEmptyFactSet(),
    ...concatenateFactSets(results.flatMap((result) => result.factSets)),
    superseded: concatenateFactSets(results.map((result) => result.superseded)),
    refused: [...refused, ...results.flatMap((result) => result.refused)],
    serverTime: getNow(context),
  };
}
