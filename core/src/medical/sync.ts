import type { FactKindTable } from '../sync/fact-kind';
import { clinicVisitInputSchema, clinicVisitSchema, doseRecordInputSchema, doseRecordSchema } from './facts';
import { medicalRosterSchema } from './roster';

export const medicalFactKinds = {
  doseRecords: {
    access: ['medic'],
    schema: doseRecordSchema,
    upload: { schema: doseRecordInputSchema, timeFields: ['at'], order: 60 },
  },
  clinicVisits: {
    access: ['medic'],
    schema: clinicVisitSchema,
    upload: { schema: clinicVisitInputSchema, timeFields: ['at'], order: 70 },
  },
} as const satisfies FactKindTable;

export const medicalRosterFields = {
  /** Sent to medics only. */
  medical: medicalRosterSchema.optional(),
};
