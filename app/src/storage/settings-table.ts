import type { Role } from '@bunkbell/core/accounts/roles';
import type { SyncDevice } from '@bunkbell/core/sync/routes';
import type { SqlDriver } from './device-database';

export interface DownloadOwner {
  userId: string;
  roles: readonly Role[];
}

export interface DeviceSettings {
  deviceId: string;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  owner: DownloadOwner | null;
  lastSyncedAt: string | null;
  medicDevices: SyncDevice[];
}

export async function readSettings(driver: SqlDriver): Promise<Partial<DeviceSettings>> {
  const rows = await driver.getAllAsync<{ key: string; value: string }>('select key, value from settings', []);
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value) as unknown]));
}

export async function writeSettings(driver: SqlDriver, settings: Partial<DeviceSettings>): Promise<void> {
  const entries = Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]);
  await driver.runAsync('replace into settings select value ->> 0, value ->> 1 from json_each(?)', [
    JSON.stringify(entries),
  ]);
}
