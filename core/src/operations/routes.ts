import * as z from 'zod';
import { emptySchema, type RouteTable } from '../common/route';

export const operationsRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: '200 once the database answers',
    access: 'public',
    input: emptySchema,
    output: z.object({ status: z.literal('ok') }),
  },
} as const satisfies RouteTable;
