import { getWinningMarks } from '@bunkbell/core/rollcall/marks';
import { randomUUID } from 'node:crypto';
import { createDeviceDatabase } from '../../app/src/storage/device-database';
import { createTimestamp } from '../../app/src/sync/corrected-clock';
import { listFactEntries } from '../../app/src/sync/fact-index';
import { LocalCamp } from '../../app/src/sync/local-camp';
import { createSyncEngine } from '../../app/src/sync/sync-engine';
import { createSqlDriver } from './sql-driver';

/**
 * The app's own storage and sync code on an in-memory SQLite database, signed in as `user` and synced once.
 * Set `clockErrorMs` to make its clock wrong, and `interceptRequest(send, route)` to drop, delay or repeat requests.
 */
export async function createSimulatedPhone(server, user) {
  const driver = await createSqlDriver();
  const database = await createDeviceDatabase(driver);
  const getDeviceTimeMs = () => server.clock.now().getTime() + phone.clockErrorMs;

  const phone = {
    driver,
    clockErrorMs: 0,
    interceptRequest: (send) => send(),
    get state() {
      return phone.camp.state;
    },

    /** Discards everything in memory, and starts again from the database. */
    async restartApp(nextUser = phone.user) {
      phone.camp?.close();
      phone.user = nextUser;
      phone.camp = new LocalCamp(database, { userId: nextUser.id, roles: nextUser.roles }, () => undefined);
      const callApi = async (route, input) => phone.interceptRequest(() => nextUser.call(route, input), route);
      Object.assign(phone, createSyncEngine(phone.camp, { callApi, getDeviceTimeMs }));
      await phone.camp.loadState(randomUUID);
    },

    createFactFields: (followsAt) => ({
      id: randomUUID(),
      sessionId: phone.state.rosters[0].session.id,
      at: createTimestamp(getDeviceTimeMs() + phone.state.clockOffsetMs, followsAt),
      byUserId: phone.user.id,
      deviceId: phone.state.deviceId,
    }),
    recordFacts: (factSet) => phone.camp.enqueueFacts(listFactEntries(factSet)),
    listMarks: (rollCallId) => phone.state.marksByRollCallId.get(rollCallId) ?? [],
    getShownMark: (rollCallId, childId) => getWinningMarks(phone.listMarks(rollCallId)).get(childId),

    async markChild(rollCallId, childId, state) {
      const mark = {
        ...phone.createFactFields(phone.getShownMark(rollCallId, childId)?.at),
        rollCallId,
        childId,
        state,
      };
      await phone.recordFacts({ rollMarks: [mark] });
      return mark;
    },

    /** The text of every downloaded row. */
    readDownloads: async () =>
      JSON.stringify(await driver.getAllAsync('select body from facts union all select body from rosters', [])),
  };

  await phone.restartApp(user);
  await phone.catchUp();
  return phone;
}
