import { once } from 'node:events';
import setUpDatabases from '../../../test/support/databases';
import { startDemoServer } from '../../../test/support/demo-server';

const disconnection = once(process, 'disconnect');
const dropDatabases = await setUpDatabases();
try {
  // The platforms run at the same time, so each has its own copy of the demo camp.
  const [ios, android] = await Promise.all([startDemoServer(), startDemoServer()]);
  process.send({ ios: ios.server.url, android: android.server.url });
  await disconnection;
  await Promise.all([ios.server.close(), android.server.close()]);
} finally {
  await dropDatabases();
}
