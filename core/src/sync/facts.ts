import * as z from 'zod';
import { bandsFactKinds } from '../bands/sync';
import { emergencyFactKinds } from '../emergency/sync';
import { medicalFactKinds } from '../medical/sync';
import { rollcallFactKinds } from '../rollcall/sync';
import type { FactKind } from './fact-kind';

const factKinds = { ...rollcallFactKinds, ...emergencyFactKinds, ...bandsFactKinds, ...medicalFactKinds };
type FactKinds = typeof factKinds;

export type FactKindName = keyof FactKinds;
export type UploadKindName = {
  [Name in FactKindName]: FactKinds[Name] extends { upload: object } ? Name : never;
}[FactKindName];

export type Fact<Name extends FactKindName> = z.output<FactKinds[Name]['schema']>;
export type FactSet = { [Name in FactKindName]: Fact<Name>[] };

/** The records of one upload, after validation. */
export type UploadRecords = { [Name in UploadKindName]: z.output<FactKinds[Name]['upload']['schema']>[] };

export const FACT_KINDS: Record<FactKindName, FactKind> & Record<UploadKindName, Required<FactKind>> = factKinds;
export const FACT_KIND_NAMES = Object.keys(FACT_KINDS) as FactKindName[];

/** In the order in which the server stores them. */
export const UPLOAD_KIND_NAMES = FACT_KIND_NAMES.filter(
  (name): name is UploadKindName => 'upload' in FACT_KINDS[name],
).sort((first, second) => FACT_KINDS[first].upload.order - FACT_KINDS[second].upload.order);

/** Spread into a response that carries a list of each kind. */
export const factSetFields = Object.fromEntries(
  FACT_KIND_NAMES.map((name) => [name, z.array(FACT_KINDS[name].schema)]),
) as unknown as { [Name in FactKindName]: z.ZodArray<FactKinds[Name]['schema']> };

export function createEmptyFactSet(): Record<FactKindName, never[]> {
  return Object.fromEntries(FACT_KIND_NAMES.map((name) => [name, []])) as Record<FactKindName, never[]>;
}
