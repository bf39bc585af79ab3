import * as z from 'zod';
import { createIntegerSchema, createOptionalTextSchema, createTextSchema, idSchema } from '../common/fields';
import { GENDERS } from '../registration/child';

export const MAX_ROOMS_PER_BATCH = 100;

export const GROUP_COLOURS = {
  teal: '#0E8F7E',
  blue: '#2F6FDE',
  purple: '#8455D6',
  pink: '#D1438F',
  red: '#D6453D',
  orange: '#D9690F',
  yellow: '#B58900',
  green: '#3F9134',
  brown: '#96633C',
  grey: '#6B7A90',
} as const;

const hexByColourName = new Map<string, string>(Object.entries(GROUP_COLOURS));

const colourSchema = z
  .string()
  .overwrite((colour) => hexByColourName.get(colour.toLowerCase()) ?? colour)
  .regex(/^#(?:[\da-fA-F]{3}){1,2}$/, 'Choose a colour, such as teal or #0E8F7E');

export const groupFieldsSchema = z.object({
  name: createTextSchema(60, 'Give the group a name'),
  leaderId: idSchema.nullish(),
  colour: colourSchema.optional(),
});

export const groupSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  name: z.string(),
  leaderId: z.string().nullable(),
  leaderName: z.string().nullable(),
  colour: z.string(),
  childCount: z.number(),
});
export type Group = z.output<typeof groupSchema>;

export const roomFieldsSchema = z.object({
  name: createTextSchema(60, 'Give the room a name'),
  building: createOptionalTextSchema(60).optional(),
  beds: createIntegerSchema(1, 500),
});

/** Several rooms that differ only in their number. */
export const roomSeriesSchema = roomFieldsSchema.extend({ roomCount: createIntegerSchema(1, MAX_ROOMS_PER_BATCH) });

export const roomSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  name: z.string(),
  building: z.string(),
  beds: z.number(),
  bedsTaken: z.number(),
});
export type Room = z.output<typeof roomSchema>;

/** A child who holds a place in the session. */
const camperSchema = z.object({
  registrationId: z.string(),
  childId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  photoId: z.string().nullable(),
  gender: z.enum(GENDERS).nullable(),
  /** On the session's first day. */
  age: z.number(),
  groupId: z.string().nullable(),
  roomId: z.string().nullable(),
});
export type Camper = z.output<typeof camperSchema>;

export const allocationsSchema = z.object({
  campers: z.array(camperSchema),
  rooms: z.array(roomSchema),
  groups: z.array(groupSchema),
});
export type Allocations = z.output<typeof allocationsSchema>;

export const ALLOCATION_KINDS = ['room', 'group'] as const;
export type AllocationKind = (typeof ALLOCATION_KINDS)[number];

/** The field of a registration that each kind of allocation sets. */
export const ALLOCATION_FIELDS = { room: 'roomId', group: 'groupId' } as const;

/** One child's move between two rooms or two groups. A null id means unallocated. */
export const moveSchema = z.object({
  registrationId: idSchema,
  fromId: idSchema.nullable(),
  toId: idSchema.nullable(),
});
export type Move = z.output<typeof moveSchema>;
