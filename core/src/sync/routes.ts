import * as z from 'zod';
import { STAFF_ROLES } from '../accounts/roles';
import { createTextSchema, idSchema, instantInputSchema, instantSchema } from '../common/fields';
import { createPageSchema } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { factSetFields, UPLOAD_KIND_NAMES, type UploadKindName } from './facts';
import { rosterSchema } from './roster';

// The handler validates each record separately, so that one bad record does not fail the upload.
const recordListSchema = z.array(z.unknown()).optional();
const recordListFields = Object.fromEntries(UPLOAD_KIND_NAMES.map((name) => [name, recordListSchema])) as Record<
  UploadKindName,
  typeof recordListSchema
>;

const refusalSchema = z.object({ id: z.string().nullable(), code: z.string(), message: z.string() });
export type Refusal = z.output<typeof refusalSchema>;

const deviceSchema = z.object({
  userId: z.string(),
  userName: z.string(),
  deviceId: z.string(),
  lastSyncedAt: instantSchema,
});
export type SyncDevice = z.output<typeof deviceSchema>;

export const syncRoutes = {
  uploadFacts: {
    method: 'POST',
    path: '/sync/marks',
    summary: 'Store queued records. Answers with the winning record for everything touched, and with each refusal',
    access: STAFF_ROLES,
    input: z.object({ ...recordListFields, sentAt: instantInputSchema.optional() }),
    output: z.object({
      ...factSetFields,
      /** The uploaded records that were stored but did not win. */
      superseded: z.object(factSetFields).partial(),
      refused: z.array(refusalSchema),
      serverTime: instantSchema,
    }),
    skipsChangeEvent: true,
  },
  getChanges: {
    method: 'GET',
    path: '/sync/changes',
    summary: 'A session’s roster if it has changed, and its facts since `cursor`',
    access: STAFF_ROLES,
    input: z.object({ sessionId: idSchema, cursor: z.string().max(200).optional() }),
    references: { sessionId: 'session' },
    output: z.object({
      ...factSetFields,
      roster: rosterSchema.optional(),
      /** True when the response holds all of the session's facts, which then replace the client's copy. */
      isComplete: z.boolean(),
      cursor: z.string(),
    }),
    sharedField: 'roster',
  },
  startSync: {
    method: 'POST',
    path: '/sync/start',
    summary: 'The sessions that a staff phone holds. With `deviceId`, records that the phone has sent its queue',
    access: STAFF_ROLES,
    input: z.object({ deviceId: createTextSchema(100).optional() }),
    references: { deviceId: null },
    output: z.object({
      sessionIds: z.array(z.string()),
      /** Empty unless the caller is a medic. */
      medicDevices: z.array(deviceSchema),
      serverTime: instantSchema,
    }),
    skipsChangeEvent: true,
  },
  listDevices: {
    method: 'GET',
    path: '/sync/devices',
    summary: 'When each staff phone last synced, latest first',
    access: STAFF_ROLES,
    input: emptySchema,
    output: createPageSchema(deviceSchema),
  },
} as const satisfies RouteTable;
