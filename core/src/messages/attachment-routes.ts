import * as z from 'zod';
import { idSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import type { RouteTable } from '../common/route';
import { attachmentSchema } from './schemas';

export const attachmentRoutes = {
  uploadAttachment: {
    method: 'POST',
    path: '/attachments',
    summary: 'Upload a file for a message. It is deleted after 30 days unless a message uses it',
    access: ['coordinator'],
    input: z.object({ id: idSchema.optional() }),
    upload: { maxBytes: LIMITS.attachmentBytes },
    output: attachmentSchema,
    skipsChangeEvent: true,
  },
  downloadAttachment: {
    method: 'GET',
    path: '/attachments/:id',
    summary: 'An attachment, or a JPEG rendition of a photo. A photo has no metadata',
    access: ['parent', 'coordinator'],
    input: z.object({ id: idSchema, rendition: z.enum(['original', 'large', 'thumbnail']).default('original') }),
    references: { id: 'attachment' },
    output: 'file',
  },
} as const satisfies RouteTable;
