import { STAFF_ROLES } from '../accounts/roles';
import type { FactKindTable } from '../sync/fact-kind';
import {
  emergencyActionInputSchema,
  emergencyActionSchema,
  markWithdrawalInputSchema,
  markWithdrawalSchema,
} from './actions';
import { emergencySchema, emergencyStartSchema } from './emergency';

export const emergencyFactKinds = {
  emergencies: {
    access: STAFF_ROLES,
    schema: emergencySchema,
    upload: { schema: emergencyStartSchema, timeFields: ['startedAt'], order: 1, isUrgent: true },
  },
  // Before marks, so that a mark made and taken back offline never shows as safe on another phone.
  markWithdrawals: {
    access: STAFF_ROLES,
    schema: markWithdrawalSchema,
    upload: { schema: markWithdrawalInputSchema, timeFields: ['at'], order: 20, isUrgent: true },
  },
  // After marks, because an end depends on them.
  emergencyActions: {
    access: STAFF_ROLES,
    schema: emergencyActionSchema,
    upload: { schema: emergencyActionInputSchema, timeFields: ['at'], order: 31, isUrgent: true },
  },
} as const satisfies FactKindTable;
