import type { FactKindTable } from '../sync/fact-kind';

export const medicalFactKinds = {} as const satisfies FactKindTable;

export const medicalRosterFields = {};
