import { createPdfTable } from '@bunkbell/server/platform/pdf/content';
import { renderPdf } from '@bunkbell/server/platform/pdf/render-pdf';
import { fileURLToPath } from 'node:url';
import { beforeAll, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { extractPdfText } from '../support/pdf';
import { useTestServer } from '../support/use-test-server';

const NAMES = ['Łucja Żółćińska', 'Νίκος Παπαδόπουλος', 'Дарья Щербакова', '王小明', 'Nguyễn Thị Ánh'];
const server = useTestServer();
let camp;

beforeAll(async () => {
  camp = await createCamp(server);
});

function renderContent(content) {
  const context = { ...server.context, actor: { orgId: camp.orgId, timezone: 'Europe/London' } };
  return renderPdf(context, { fileName: 'test.pdf', title: 'Test', content });
}

test('a PDF keeps every letter of Polish, Greek, Cyrillic, Chinese and Vietnamese names', async () => {
  const rows = NAMES.map((name) => [name, { text: `(${name})`, bold: true }]);

  const { bytes } = await renderContent([createPdfTable([{ title: 'Regular' }, { title: 'Bold' }], rows)]);

  const text = await extractPdfText(bytes);
  for (const name of NAMES) expect(text).toContain(`${name} (${name})`);
});

test('a table row that is taller than a page loses no text', async () => {
  const rows = [[`Start ${'word '.repeat(3000)}End`], ['Next row']];

  const { bytes } = await renderContent([createPdfTable([{ title: 'Notes' }], rows)]);

  const text = await extractPdfText(bytes);
  expect(text.match(/word/g)).toHaveLength(3000);
  expect(text).toMatch(/Start.*End.*Next row/);
});

test('a very long word does not push the next column off the page', async () => {
  const columns = [{ title: 'Item' }, { title: 'Amount' }];

  const { bytes } = await renderContent([createPdfTable(columns, [['W'.repeat(200), '£12.00']])]);

  const text = await extractPdfText(bytes);
  expect(text.match(/W/g)).toHaveLength(200);
  expect(text).toContain('£12.00');
});

test('a document cannot embed a local file', async () => {
  const image = fileURLToPath(new URL('../../app/src/assets/logo.png', import.meta.url));

  await expect(renderContent([{ image }])).rejects.toThrow(/denied/);
});
