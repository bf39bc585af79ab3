import { fileURLToPath } from 'node:url';
import { getButton } from './browser-test';

export async function chooseRoster(page, name) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(fileURLToPath(new URL(`../fixtures/rosters/${name}.csv`, import.meta.url)));
  await getButton(page, 'Preview the rows').waitFor();
}
