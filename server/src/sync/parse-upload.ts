import { hasAnyRole } from '@bunkbell/core/accounts/roles';
import { LIMITS } from '@bunkbell/core/common/limits';
import { getTimeCorrections } from '@bunkbell/core/sync/correct-times';
import { FACT_KINDS, UPLOAD_KIND_NAMES, type UploadKindName, type UploadRecords } from '@bunkbell/core/sync/facts';
import type { Refusal, syncRoutes } from '@bunkbell/core/sync/routes';
import { isPlainObject, sumBy } from 'es-toolkit';
import type { HandlerInput } from '../platform/area';
import { getNow, type ActorContext } from '../platform/context';
import { TooLargeError } from '../platform/errors';

export type UploadInput = HandlerInput<typeof syncRoutes.uploadFacts>;
type ParsedRecord = { id: string } & Record<string, unknown>;

interface ParsedKind {
  name: UploadKindName;
  records: ParsedRecord[];
  refused: Refusal[];
}

function getClaimedId(rawRecord: unknown): string | null {
  return isPlainObject(rawRecord) && typeof rawRecord.id === 'string' ? rawRecord.id : null;
}

function parseKind(context: ActorContext, name: UploadKindName, rawRecords: unknown[] = []): ParsedKind {
  const { access, upload } = FACT_KINDS[name];
  if (!hasAnyRole(context.actor.roles, access)) {
    const refusal = { code: 'forbidden', message: 'Your role doesn’t allow you to record this.' };
    return { name, records: [], refused: rawRecords.map((rawRecord) => ({ id: getClaimedId(rawRecord), ...refusal })) };
  }

  const recordsById = new Map<string, ParsedRecord>();
  const refused: Refusal[] = [];
  for (const rawRecord of rawRecords) {
    const result = upload.schema.safeParse(rawRecord);
    if (result.success) {
      recordsById.set(result.data.id, result.data);
    } else {
      const [issue] = result.error.issues;
      const message = `Check this record’s ${issue?.path.join('.') || 'format'}. ${issue?.message}.`;
      refused.push({ id: getClaimedId(rawRecord), code: 'invalid_input', message });
    }
  }
  // Overlapping uploads deadlock unless they take their row locks in the same order.
  const records = [...recordsById.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
  return { name, records, refused };
}

function correctRecordTimes(kinds: ParsedKind[], arrivedAt: string, sentAt: string | undefined): void {
  const timestamps: { record: ParsedRecord; field: string; instant: string }[] = [];
  for (const { name, records } of kinds) {
    for (const field of FACT_KINDS[name].upload.timeFields) {
      for (const record of records) {
        const instant = record[field];
        if (typeof instant === 'string') timestamps.push({ record, field, instant });
      }
    }
  }
  const instants = timestamps.map(({ instant }) => instant);
  const corrections = getTimeCorrections(instants, arrivedAt, sentAt);
  for (const { record, field, instant } of timestamps) record[field] = corrections.get(instant) ?? instant;
}

/** Splits an upload into its valid records, with corrected times, and a refusal for each of the others. */
export function parseUpload(context: ActorContext, input: UploadInput): { records: UploadRecords; refused: Refusal[] } {
  if (sumBy(UPLOAD_KIND_NAMES, (name) => input[name]?.length ?? 0) > LIMITS.syncUploadRecords) {
    throw new TooLargeError(`One upload holds at most ${LIMITS.syncUploadRecords.toLocaleString('en-GB')} records.`);
  }
  const kinds = UPLOAD_KIND_NAMES.map((name) => parseKind(context, name, input[name]));
  correctRecordTimes(kinds, getNow(context), input.sentAt);
  return {
    records: Object.fromEntries(kinds.map(({ name, records }) => [name, records])) as UploadRecords,
    refused: kinds.flatMap(({ refused }) => refused),
  };
}
