import * as z from 'zod';
import { idSchema } from '../common/fields';
import { createPageSchema } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { orderRoutes } from './order-routes';
import { medicalInputSchema, medicalProfileSchema } from './profile';

const idInputSchema = z.object({ id: idSchema });

export const medicalRoutes = {
  getMedicalProfile: {
    method: 'GET',
    path: '/children/:id/medical',
    summary: 'A child’s medical details',
    access: ['parent', 'medic'],
    input: idInputSchema,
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
  markChangeSeen: {
    method: 'POST',
    path: '/medical-changes/:id/seen',
    summary: 'Take a guardian’s edit off the medics’ list',
    access: ['medic'],
    input: idInputSchema,
    references: { id: 'medicalChange' },
    output: emptySchema,
  },
  setMustSeeMedic: {
    method: 'PUT',
    path: '/registrations/:id/see-medic',
    summary: 'Set or clear “See the medic before leaving”',
    access: ['medic'],
    input: idInputSchema.extend({ mustSeeMedic: z.boolean() }),
    references: { id: 'registration' },
    output: emptySchema,
  },
  exportChildChart: {
    method: 'GET',
    path: '/children/:id/medical-chart.pdf',
    summary: 'A child’s medical details, medication chart and clinic visits',
    access: ['medic'],
    input: idInputSchema,
    references: { id: 'child' },
    output: 'file',
  },
  listChartBatches: {
    method: 'GET',
    path: '/sessions/:id/medical-charts',
    summary: 'The children who have an order or a clinic visit in a session, in the batches that print together',
    access: ['medic'],
    input: idInputSchema,
    references: { id: 'session' },
    output: createPageSchema(z.object({ batchIndex: z.number(), childNames: z.array(z.string()) })),
  },
  exportSessionCharts: {
    method: 'GET',
    path: '/sessions/:id/medical-charts.pdf',
    summary: 'The charts of one batch of a session’s children',
    access: ['medic'],
    input: idInputSchema.extend({ batchIndex: z.coerce.number<number>().int().min(0).max(1000).default(0) }),
    references: { id: 'session' },
    output: 'file',
  },
  exportKitchenSheet: {
    method: 'GET',
    path: '/sessions/:id/kitchen-sheet.pdf',
    summary: 'A session’s allergies and dietary needs',
    access: ['medic'],
    input: idInputSchema,
    references: { id: 'session' },
    output: 'file',
  },
  ...orderRoutes,
} as const satisfies RouteTable;
