import * as z from 'zod';
import { idSchema } from '../common/fields';
import type { RouteTable } from '../common/route';
import { medicalInputSchema, medicalProfileSchema } from './profile';

export const medicalRoutes = {
  getMedicalProfile: {
    method: 'GET',
    path: '/children/:id/medical',
    summary: 'A child’s medical details',
    access: ['parent', 'medic'],
    input: z.object({ id: idSchema }),
    references: { id: 'child' },
    output: medicalProfileSchema,
  },
  updateMedicalProfile: {
    method: 'PUT',
    path: '/children/:id/medical',
    summary: 'Save a child’s medical details. Send the `updatedAt` that was read, to be told of a concurrent edit',
    access: ['parent', 'medic'],
    input: medicalInputSchema.extend({ id: idSchema }),
    references: { id: 'child' },
    output: medicalProfileSchema,
  },
} as const satisfies RouteTable;
