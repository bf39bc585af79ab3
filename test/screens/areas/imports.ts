import { getButton } from '../../support/browser-test';
import { chooseRoster } from '../../support/import-flow';

const importScreen = { login: 'admin', path: '/import' };

async function openPreview(page) {
  await chooseRoster(page, 'numbered-parent-emails');
  await getButton(page, 'Preview the rows').click();
}

async function openResult(page) {
  await openPreview(page);
  await getButton(page, 'Import 3 children').click();
  await getButton(page, 'Invite 3 parents').waitFor();
}

export default [
  { ...importScreen, name: 'file' },
  { ...importScreen, name: 'columns', prepare: (page) => chooseRoster(page, 'title-row-ambiguous-dates') },
  { ...importScreen, name: 'preview', prepare: openPreview },
  { ...importScreen, name: 'result', prepare: openResult },
];
