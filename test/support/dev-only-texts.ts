import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins';

export const DEV_APP_TEXTS = [
  DEMO_PASSWORD,
  DEMO_LOGINS.parent.email,
  'larchlake',
  'Dev panel',
  'push.local',
  'SimulatedBandTray',
];
const DEV_SERVER_TEXTS = ['LocalPaymentProvider', '/dev/sign-in'];

/** The texts of stand-ins and demo logins that the scripts below `directory` contain. */
export function findDevOnlyTexts(directory) {
  const fileNames = readdirSync(directory, { recursive: true }).filter((name) => name.endsWith('.js'));
  if (fileNames.length === 0) throw new Error(`${directory} contains no .js file`);
  const scripts = fileNames.map((name) => readFileSync(path.join(directory, name), 'utf8')).join('\n');
  return [...DEV_APP_TEXTS, ...DEV_SERVER_TEXTS].filter((text) => scripts.includes(text));
}
