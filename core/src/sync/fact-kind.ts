import type * as z from 'zod';
import type { Role } from '../accounts/roles';

export interface BaseFact {
  id: string;
  sessionId: string;
  /** Phones delete the fact when this child is deleted. */
  childId?: string | null;
  /** Only on facts that the server updates. Phones keep the highest revision. */
  revision?: number;
}

/** One kind of record that phones and the server exchange. Its name is its key on the wire. */
export interface FactKind {
  /** The roles that may download and upload it. */
  access: readonly Role[];
  /** The fact as stored. */
  schema: z.ZodType<BaseFact> & Pick<z.ZodObject, 'shape'>;
  /** Absent for a kind that only the server writes. */
  upload?: {
    schema: z.ZodType<{ id: string }>;
    /** The fields stamped by the phone's clock, which the server corrects. */
    timeFields: readonly string[];
    /** The kinds of one upload are stored lowest first. Roll calls are 10, and marks 30. */
    order: number;
    /** Sends the record in the first batch of a long outbox. */
    isUrgent?: boolean;
  };
}

export type FactKindTable = Readonly<Record<string, FactKind>>;
