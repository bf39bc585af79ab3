import { attempt } from 'es-toolkit/util';
import * as z from 'zod';
import { GENDERS } from '../registration/child';

export const MAX_IMPORT_COLUMNS = 500;

export const CHILD_FIELDS = ['firstName', 'lastName', 'fullName', 'dob', 'gender'] as const;
export const PARENT_FIELDS = ['parentEmail', 'parentName', 'parentFirstName', 'parentLastName', 'parentPhone'] as const;
export const IMPORT_FIELDS = ['ignore', ...CHILD_FIELDS, ...PARENT_FIELDS, 'contactType'] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const ENCODINGS = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1257',
  'windows-1254',
  'windows-1251',
  'windows-1253',
  'windows-1255',
  'windows-1256',
  'shift_jis',
  'gbk',
  'big5',
  'euc-kr',
  'utf-16le',
  'utf-16be',
  'utf-8',
] as const;
export type Encoding = (typeof ENCODINGS)[number];

const columnChoicesSchema = z
  .array(z.object({ index: z.int().min(0).max(MAX_IMPORT_COLUMNS), field: z.enum(IMPORT_FIELDS) }))
  .max(MAX_IMPORT_COLUMNS);

const importChoicesSchema = z.object({
  encoding: z.enum(ENCODINGS).optional(),
  sheet: z.string().max(200).optional(),
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  columns: columnChoicesSchema.optional(),
});
export type ImportChoices = z.output<typeof importChoicesSchema>;

function parseJsonPart(part: unknown): unknown {
  return typeof part === 'string' ? attempt((): unknown => JSON.parse(part))[1] : part;
}

/** The choices as multipart fields, where `columns` is JSON text. */
export const importInputSchema = importChoicesSchema.extend({
  columns: z.preprocess(parseJsonPart, columnChoicesSchema).optional(),
});

const importQuestionSchema = z.object({
  kind: z.enum(['encoding', 'sheet', 'column', 'dateOrder']),
  message: z.string(),
  /** To answer, send the file again with an option's `choices` added to the earlier ones. */
  options: z.array(z.object({ label: z.string(), example: z.string().optional(), choices: importChoicesSchema })),
});
export type ImportQuestion = z.output<typeof importQuestionSchema>;

const importColumnSchema = z.object({
  index: z.number(),
  heading: z.string(),
  example: z.string(),
  field: z.enum(IMPORT_FIELDS),
});
export type ImportColumn = z.output<typeof importColumnSchema>;

export const ROW_OUTCOMES = ['new', 'existing', 'leftOut'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

const importRowSchema = z.object({
  /** As a spreadsheet numbers it. */
  rowNumber: z.number(),
  firstName: z.string(),
  lastName: z.string(),
  dob: z.string().nullable(),
  gender: z.enum(GENDERS).nullable(),
  parentEmail: z.string().nullable(),
  parentName: z.string().nullable(),
  parentPhone: z.string().nullable(),
  /** Why the row is left out. */
  problems: z.array(z.string()),
  /** What is dropped from a row that is otherwise imported. */
  notes: z.array(z.string()),
  outcome: z.enum(ROW_OUTCOMES),
});
export type ImportRow = z.output<typeof importRowSchema>;

export const importPreviewSchema = z.object({
  columns: z.array(importColumnSchema),
  questions: z.array(importQuestionSchema),
  rows: z.array(importRowSchema),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const importResultSchema = z.object({
  addedCount: z.number(),
  existingCount: z.number(),
  leftOutRows: z.array(importRowSchema),
  /** The file's parents who have not been sent an invite. */
  uninvitedUserIds: z.array(z.string()),
});
export type ImportResult = z.output<typeof importResultSchema>;
