import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import type { BaseFact } from '@bunkbell/core/sync/fact-kind';
import { FACT_KIND_NAMES, type FactKindName, type FactSet } from '@bunkbell/core/sync/facts';
import { groupBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { FactEntry } from '../storage/download-tables';
import type { OutboxEntry } from '../storage/outbox-table';
import type { CampState } from './camp-state';

type IndexedFact = BaseFact & { synced: boolean };
type FactLists = Pick<CampState, 'facts' | 'marksByRollCallId'>;

/** The server's facts of one kind, or its marks of one roll call. */
interface Partition {
  key: string;
  kind: FactKindName;
  factsById: Map<string, IndexedFact>;
}

export function listFactEntries(factSet: Partial<FactSet>): FactEntry[] {
  return FACT_KIND_NAMES.flatMap((kind) => (factSet[kind] ?? []).map((fact) => ({ kind, fact })));
}

function getPartitionKey({ kind, fact }: FactEntry): string {
  return kind === 'rollMarks' ? (fact as RollMark).rollCallId : kind;
}

function overlayUnsentFacts(serverFactsById: Map<string, IndexedFact>, entries: OutboxEntry[]): IndexedFact[] {
  const unsentFactsById = new Map(entries.map(({ fact }) => [fact.id, { ...fact, synced: false }]));
  const serverFacts = [...serverFactsById.values()].filter(({ id }) => !unsentFactsById.has(id));
  return serverFacts.concat([...unsentFactsById.values()]);
}

/** Holds facts in partitions, so that a change rebuilds one short list and not the whole session's history. */
export class FactIndex {
  private readonly partitions = new Map<string, Partition>();
  private readonly changedPartitions = new Set<Partition>();

  private getPartition(entry: FactEntry): Partition {
    const key = getPartitionKey(entry);
    const partition = this.partitions.get(key) ?? { key, kind: entry.kind, factsById: new Map() };
    this.partitions.set(key, partition);
    return partition;
  }

  /** False for a repeat, and for an older revision that arrives late. */
  isNewer(entry: FactEntry): boolean {
    const heldFact = this.getPartition(entry).factsById.get(entry.fact.id);
    if (!heldFact) return true;
    return (
      (entry.fact.revision ?? 0) >= (heldFact.revision ?? 0) && !isEqual(heldFact, { ...entry.fact, synced: true })
    );
  }

  findFacts(matches: (fact: BaseFact) => boolean): FactEntry[] {
    return [...this.partitions.values()].flatMap(({ kind, factsById }) =>
      [...factsById.values()].filter(matches).map((fact) => ({ kind, fact })),
    );
  }

  addFacts(entries: FactEntry[]): void {
    for (const entry of entries) this.getPartition(entry).factsById.set(entry.fact.id, { ...entry.fact, synced: true });
    this.invalidateLists(entries);
  }

  removeFacts(entries: FactEntry[]): void {
    for (const entry of entries) this.getPartition(entry).factsById.delete(entry.fact.id);
    this.invalidateLists(entries);
  }

  invalidateLists(entries: FactEntry[]): void {
    for (const entry of entries) this.changedPartitions.add(this.getPartition(entry));
  }

  /** Rebuilds the invalidated lists, with the unsent records of `outbox` laid over the server's facts. */
  rebuildLists(previousLists: FactLists, outbox: readonly OutboxEntry[]): FactLists {
    const unsentEntries = outbox.filter(({ refusal }) => !refusal);
    const unsentEntriesByKey = groupBy(unsentEntries, getPartitionKey);
    let facts: Record<string, readonly IndexedFact[]> = previousLists.facts;
    let marksByRollCallId: Map<string, readonly IndexedFact[]> | undefined;

    for (const { key, kind, factsById } of this.changedPartitions) {
      const visibleFacts = overlayUnsentFacts(factsById, unsentEntriesByKey[key] ?? []);
      if (kind === 'rollMarks') {
        marksByRollCallId ??= new Map(previousLists.marksByRollCallId);
        marksByRollCallId.set(key, visibleFacts);
      } else {
        facts = { ...facts, [kind]: visibleFacts };
      }
    }
    this.changedPartitions.clear();
    return { facts, marksByRollCallId: marksByRollCallId ?? previousLists.marksByRollCallId } as FactLists;
  }
}
