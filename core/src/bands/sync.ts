import type { FactKindTable } from '../sync/fact-kind';

export const bandsFactKinds = {} as const satisfies FactKindTable;

export const bandsRosterFields = {};
