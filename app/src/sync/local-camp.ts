import type { RouteOutput } from '@bunkbell/core/common/route';
import { FACT_KIND_NAMES } from '@bunkbell/core/sync/facts';
import type { Roster } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import type { syncRoutes } from '@bunkbell/core/sync/routes';
import { isSubset, sortBy } from 'es-toolkit/array';
import type { DeviceDatabase, SqlDriver } from '../storage/device-database';
import * as downloadTables from '../storage/download-tables';
import * as outboxTable from '../storage/outbox-table';
import { readSettings, writeSettings, type DeviceSettings, type DownloadOwner } from '../storage/settings-table';
import { EMPTY_CAMP_STATE, type CampState } from './camp-state';
import { FactIndex, listFactEntries } from './fact-index';

type FactEntry = downloadTables.FactEntry;
type OutboxEntry = outboxTable.OutboxEntry;

/** What a committed transaction changes in memory. */
interface Change extends Partial<CampState> {
  addedFacts?: FactEntry[];
  removedFacts?: FactEntry[];
  changedOutboxEntries?: OutboxEntry[];
}

function sortRosters(rosters: Roster[]): Roster[] {
  return sortBy(rosters, [({ session }) => session.startDate + session.id]);
}

/** The device's copy of the camp for one user. Memory changes only after SQLite has committed. */
export class LocalCamp {
  state = EMPTY_CAMP_STATE;
  private readonly factIndex = new FactIndex();
  private nextMarkRowId: number | null = null;
  private isClosed = false;

  constructor(
    private readonly database: DeviceDatabase,
    private readonly owner: DownloadOwner,
    private readonly onChange: (state: CampState) => void,
  ) {}

  /** Later calls reject, so that a late response cannot write under the next user. */
  close(): void {
    this.isClosed = true;
  }

  private async commitChange(write: (driver: SqlDriver) => Promise<Change>): Promise<void> {
    await this.database.runInTransaction(
      (driver) => (this.isClosed ? Promise.reject(new Error('LocalCamp is closed')) : write(driver)),
      ({ addedFacts = [], removedFacts = [], changedOutboxEntries = [], ...changedState }) => {
        this.factIndex.removeFacts(removedFacts);
        this.factIndex.addFacts(addedFacts);
        this.factIndex.invalidateLists(changedOutboxEntries);
        const state = { ...this.state, ...changedState };
        this.state = { ...state, ...this.factIndex.rebuildLists(state, state.outbox) };
        if (!this.isClosed) this.onChange(this.state);
      },
    );
  }

  private async writeNewerFacts(driver: SqlDriver, entries: FactEntry[]): Promise<FactEntry[]> {
    const newerEntries = entries
      .filter((entry) => this.factIndex.isNewer(entry))
      .sort((first, second) => (first.fact.revision ?? 0) - (second.fact.revision ?? 0));
    await downloadTables.writeFacts(driver, newerEntries);
    return newerEntries;
  }

  /** Loads all but the older marks. It first deletes what another user, or a role since lost, downloaded. */
  loadState(createDeviceId: () => string): Promise<void> {
    return this.commitChange(async (driver) => {
      const { owner, deviceId = createDeviceId(), clockOffsetMs = 0, ...syncSettings } = await readSettings(driver);
      const outbox = await outboxTable.readOutbox(driver, this.owner.userId);
      const change = { deviceId, clockOffsetMs, outbox, changedOutboxEntries: outbox };
      const mayReadDownloads = owner?.userId === this.owner.userId && isSubset(this.owner.roles, owner.roles);
      if (!mayReadDownloads) await downloadTables.deleteDownloads(driver);
      await writeSettings(driver, { deviceId, owner: this.owner });
      if (!mayReadDownloads) return change;

      const rosters = sortRosters(await downloadTables.readRosters(driver));
      const otherKinds = FACT_KIND_NAMES.filter((kind) => kind !== 'rollMarks');
      const otherFacts = await downloadTables.readFacts(driver, otherKinds);
      const markPage = await downloadTables.readMarkPage(driver);
      this.nextMarkRowId = markPage.nextRowId;
      return { ...change, ...syncSettings, rosters, addedFacts: otherFacts.concat(markPage.entries) };
    });
  }

  /** Loads a page at a time, so that the user's own writes are not held up. */
  async loadOlderMarks(): Promise<void> {
    while (this.nextMarkRowId !== null) {
      await this.commitChange(async (driver) => {
        const markPage = await downloadTables.readMarkPage(driver, this.nextMarkRowId);
        this.nextMarkRowId = markPage.nextRowId;
        return { addedFacts: markPage.entries };
      });
    }
  }

  readCursors(): Promise<Map<string, string>> {
    return this.database.runInTransaction(downloadTables.readCursors);
  }

  saveSettings(settings: Partial<Omit<DeviceSettings, 'owner'>>): Promise<void> {
    return this.commitChange(async (driver) => {
      await writeSettings(driver, settings);
      return settings;
    });
  }

  enqueueFacts(entries: FactEntry[]): Promise<void> {
    const { clockOffsetMs } = this.state;
    return this.commitChange(async (driver) => {
      const newEntries = await outboxTable.insertOutboxEntries(driver, this.owner.userId, clockOffsetMs, entries);
      return { outbox: this.state.outbox.concat(newEntries), changedOutboxEntries: newEntries };
    });
  }

  /** Atomic, so that an accepted record is always either in the outbox or among the server's facts. */
  updateOutbox(update: {
    removed?: OutboxEntry[];
    replaced?: OutboxEntry[];
    serverFacts?: FactEntry[];
  }): Promise<void> {
    const { removed = [], replaced = [], serverFacts = [] } = update;
    return this.commitChange(async (driver) => {
      await outboxTable.deleteOutboxEntries(driver, removed);
      await outboxTable.writeRefusals(driver, replaced);
      const removedSequences = new Set(removed.map(({ sequence }) => sequence));
      const replacementsBySequence = new Map(replaced.map((entry) => [entry.sequence, entry]));
      return {
        addedFacts: await this.writeNewerFacts(driver, serverFacts),
        changedOutboxEntries: [...removed, ...replaced],
        outbox: this.state.outbox
          .filter(({ sequence }) => !removedSequences.has(sequence))
          .map((entry) => replacementsBySequence.get(entry.sequence) ?? entry),
      };
    });
  }

  saveServerFacts(entries: FactEntry[]): Promise<void> {
    return this.commitChange(async (driver) => ({ addedFacts: await this.writeNewerFacts(driver, entries) }));
  }

  saveChanges(sessionId: string, changes: RouteOutput<typeof syncRoutes.getChanges>): Promise<void> {
    return this.commitChange(async (driver) => {
      const { roster, cursor } = changes;
      await downloadTables.writeSession(driver, sessionId, cursor, roster);
      const addedFacts = await this.writeNewerFacts(driver, listFactEntries(changes));
      const removedFacts = changes.isComplete ? this.findFactsMissingFrom(sessionId, listFactEntries(changes)) : [];
      await downloadTables.deleteFacts(driver, removedFacts);
      const otherRosters = this.state.rosters.filter(({ session }) => session.id !== sessionId);
      return { addedFacts, removedFacts, ...(roster && { rosters: sortRosters([...otherRosters, roster]) }) };
    });
  }

  private findFactsMissingFrom(sessionId: string, entries: FactEntry[]): FactEntry[] {
    const factIds = new Set(entries.map(({ fact }) => fact.id));
    return this.factIndex.findFacts((fact) => fact.sessionId === sessionId && !factIds.has(fact.id));
  }

  /** Deletes every other session, and the facts about children who no longer exist. */
  retainSessions(sessionIds: string[]): Promise<void> {
    return this.commitChange(async (driver) => {
      const rostersById = new Map<string, Roster>();
      for (const roster of this.state.rosters) {
        if (sessionIds.includes(roster.session.id)) rostersById.set(roster.session.id, roster);
        else await downloadTables.deleteSession(driver, roster.session.id);
      }
      const removedFacts = this.factIndex.findFacts(({ sessionId, childId }) => {
        const roster = rostersById.get(sessionId);
        if (!roster || !childId) return !roster;
        return !getRosterIndex(roster).childrenById.has(childId) && !roster.cancelledChildIds.includes(childId);
      });
      await downloadTables.deleteFacts(driver, removedFacts);
      return {
        removedFacts,
        ...(rostersById.size < this.state.rosters.length && { rosters: [...rostersById.values()] }),
      };
    });
  }
}
