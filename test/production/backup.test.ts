import { photoRoutes } from '@bunkbell/core/registration/photo-routes';
import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createDatabase, getDatabaseUrl } from '../../dev/server/databases';
import { getRunDatabaseName } from '../support/databases';
import { test } from './fixtures';

test('pg_dump and pg_restore give a working camp, files included', async ({ startProcess, database, camp }) => {
  const [{ id }] = camp.children;
  const bytes = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await camp.parent.call(photoRoutes.setChildPhoto, { id }, { fileName: 'photo.png', bytes });
  const originalPhoto = await camp.parent.request(photoRoutes.getChildPhoto, { id });
  const restoredName = getRunDatabaseName('restored');
  await createDatabase(restoredName);

  const dump = execFileSync('pg_dump', ['--format=custom', getDatabaseUrl(database.databaseName)]);
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${getDatabaseUrl(restoredName)}`], {
    input: dump,
  });

  const server = await startProcess({}, restoredName);
  expect(Buffer.from(await server.callRoute(camp.parent, `GET /children/${id}/photo`))).toEqual(originalPhoto.bytes);
  const board = await server.callRoute(camp.coordinator, 'POST /emergencies', {
    sessionId: camp.session.id,
    type: 'evacuation',
  });
  expect(board.counts).toEqual({ safe: 0, unaccounted: 20, total: 20 });
});
