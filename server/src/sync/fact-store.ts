import type { BaseFact, FactKind, FactKindTable } from '@bunkbell/core/sync/fact-kind';
import type { FactSet, UploadRecords } from '@bunkbell/core/sync/facts';
import type { Roster } from '@bunkbell/core/sync/roster';
import type { AliasableExpression, Expression, SqlBool } from 'kysely';
import type * as z from 'zod';
import type { ActorContext } from '../platform/context';
import type { DB } from '../platform/database/tables';

/** The upload that a `storeFacts` call is part of. */
export interface Upload {
  /** Every valid record of every kind, with corrected times. */
  records: UploadRecords;
  /** `message` is shown to the record's author. */
  refuseRecord(id: string, code: string, message: string): void;
  /** Adds facts of other kinds, written as a side effect, to the response and to the socket event. */
  addFacts(facts: Partial<FactSet>): void;
}

export interface FactReader<Fact = BaseFact> {
  /** It has `session_id` and `xid` columns. */
  table: keyof DB;
  /** A Kysely query on `table`, without an alias. */
  selectFacts(context: ActorContext): { where(condition: Expression<SqlBool>): AliasableExpression<Fact> };
  /** Runs for each download, before the facts are sent. */
  auditDownload?(context: ActorContext, sessionId: string, details: { kind: string; count: number }): Promise<void>;
}

export interface FactWriter<Input = { id: string }, Fact = BaseFact> {
  /**
   * Runs in a transaction, with at least one record. Records are unique and sorted by id, and the ids that they refer
   * to are unchecked. Resolves to the stored fact of every accepted record, repeats included; a record left out is
   * refused. If it throws, each record is tried alone, and the one that fails is refused with the error's message.
   */
  storeFacts(context: ActorContext, records: Input[], upload: Upload): Promise<Fact[]>;
  /** For a kind whose facts compete: `storeFacts` also returns the competitors, and this picks the current ones. */
  selectWinners?(facts: Fact[]): Fact[];
}

type FactStore<Kind extends FactKind> = FactReader<z.output<Kind['schema']>> &
  (Kind extends Required<FactKind>
    ? FactWriter<z.output<Kind['upload']['schema']>, z.output<Kind['schema']>>
    : unknown);

export type FactStores<Kinds extends FactKindTable> = { [Name in keyof Kinds]: FactStore<Kinds[Name]> };

/** The session whose roster is being loaded. */
export type RosterSession = Roster['session'];

/** The part of the roster that `Fields` declares. */
export type RosterPart<Fields extends z.ZodRawShape> = Pick<Roster, keyof Fields & keyof Roster>;
