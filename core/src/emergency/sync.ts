import type { FactKindTable } from '../sync/fact-kind';

export const emergencyFactKinds = {} as const satisfies FactKindTable;
