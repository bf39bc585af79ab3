import { LIMITS } from '@bunkbell/core/common/limits';
import { importsRoutes } from '@bunkbell/core/imports/routes';
import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';
import { createXlsx } from '../support/xlsx';

const HEADINGS = ['First name', 'Last name', 'Date of birth', 'Parent email'];
const WREN_CELLS = ['Wren', 'Tallowmere', '2016-03-14', 'odile@example.org'];
const WREN = {
  firstName: 'Wren',
  lastName: 'Tallowmere',
  dob: '2016-03-14',
  parentEmail: 'odile@example.org',
  problems: [],
};
const server = useTestServer();
let admin;

const readRoster = (fileName) => readFile(new URL(`../fixtures/rosters/${fileName}`, import.meta.url));
const createCsv = (...lines) => [HEADINGS, ...lines].join('\n');
const requestPreview = (content, choices = {}) =>
  admin.request(importsRoutes.previewImport, choices, { fileName: 'families', bytes: Buffer.from(content) });
const getPreview = async (content, choices) => (await requestPreview(content, choices)).body;

beforeAll(async () => {
  ({ admin } = await createCamp(server));
});

describe('exports of other systems', () => {
  test.each(['german-semicolons', 'numbered-parent-emails', 'row-per-contact', 'two-parent-blocks'])(
    '%s is read without a question',
    async (name) => {
      const preview = await getPreview(await readRoster(`${name}.csv`));

      expect(preview).toMatchObject({ questions: [], rows: JSON.parse(await readRoster(`${name}.expected.json`)) });
    },
  );

  test('an email of unknown owner and dates that read both ways are asked about, not guessed', async () => {
    const { questions, rows } = await getPreview(await readRoster('title-row-ambiguous-dates.csv'));

    expect(questions).toMatchObject([
      { kind: 'column', message: expect.stringContaining('“Email Address”') },
      { kind: 'dateOrder', message: expect.stringContaining('03/04/2017') },
    ]);
    expect(rows[1]).toMatchObject({ firstName: 'Elsie', dob: null, parentEmail: null });
  });

  test('the choices of an option answer its question', async () => {
    const file = await readRoster('title-row-ambiguous-dates.csv');
    const { questions } = await getPreview(file);

    const preview = await getPreview(file, Object.assign({}, ...questions.map(({ options }) => options[0].choices)));

    expect(preview.questions).toEqual([]);
    expect(preview.rows[1]).toMatchObject({ rowNumber: 4, dob: '2017-04-03', parentEmail: 'farrowmead@example.org' });
  });

  test('a child who has only an emergency contact needs a parent’s email', async () => {
    const lines = String(await readRoster('row-per-contact.csv')).split('\n');

    const { rows } = await getPreview(lines.slice(0, 2).join('\n'));

    expect(rows).toMatchObject([{ firstName: 'Imogen', parentEmail: null, problems: ['Needs a parent’s email'] }]);
  });
});

describe('CSV', () => {
  test.each([
    ['a title and blank rows', `Campers, summer\n\n${HEADINGS.join(';')}\n;;;\n${WREN_CELLS.join(';')}\n\n`],
    [
      'reversed upper-case headings',
      `${HEADINGS.toReversed().join('|').toUpperCase()}\r${WREN_CELLS.toReversed().join('|')}`,
    ],
    [
      'spaces around quoted cells',
      `Address,${HEADINGS}\n "1 Lane, Town" , "Wren", Tallowmere , 14 Mar 2016, Odile@Example.org `,
    ],
    ['repeated headings', createCsv(WREN_CELLS, HEADINGS)],
    ['a repeated row', createCsv(WREN_CELLS, WREN_CELLS)],
    ['a row of totals', createCsv(WREN_CELLS, 'Total,1')],
    ['NUL padding and a date as a number', createCsv('Wren\0\0,Tallowmere,42443.0,odile@example.org')],
    ['UTF-16', Buffer.from(`\uFEFF${createCsv(WREN_CELLS)}`, 'utf16le')],
  ])('a file with %s reads like a clean one', async (_, content) => {
    expect(await getPreview(content)).toMatchObject({ questions: [], rows: [WREN] });
  });

  test('a date without a year is flagged, and no year is guessed', async () => {
    const { rows } = await getPreview(
      createCsv('Wren,Tallowmere,3/14/2016,a@example.org', 'Lark,Tallowmere,3/15,a@example.org'),
    );

    expect(rows).toMatchObject([
      { dob: '2016-03-14', problems: [] },
      { dob: null, problems: ['“3/15” isn’t a date with a day, a month and a year'] },
    ]);
  });

  test.each(['odile tallowmere@example.org', 'odile,tallowmere@example.org', 'odile@example'])(
    'the mistyped email %j is flagged, and no other address is made of it',
    async (email) => {
      const { rows } = await getPreview(createCsv(`Wren,Tallowmere,2016-03-14,"${email}"`));

      expect(rows).toMatchObject([{ parentEmail: null, problems: [`“${email}” isn’t an email address`] }]);
    },
  );

  test('a namesake with another parent is listed, not merged away', async () => {
    const { rows } = await getPreview(createCsv(WREN_CELLS, WREN_CELLS.with(3, 'other@example.org')));

    expect(rows).toMatchObject([WREN, { outcome: 'leftOut', problems: [expect.stringContaining('Row 2 has')] }]);
  });

  test('a file without headings keeps its first row', async () => {
    const columns = ['firstName', 'lastName', 'dob', 'parentEmail'].map((field, index) => ({ index, field }));

    expect(await getPreview(WREN_CELLS.join(), { columns })).toMatchObject({ questions: [], rows: [WREN] });
  });

  test('an unclosed quotation mark is refused with its row', async () => {
    const response = await requestPreview(createCsv(WREN_CELLS, '"Lark,Tallowmere', WREN_CELLS));

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('Row 3') } });
  });
});

describe('encodings', () => {
  const windowsFile = Buffer.from(createCsv('Jürg,Peñalvero,2015-06-24,a@example.org', WREN_CELLS), 'latin1');

  test('unreadable text is a question, with the file’s own words as examples', async () => {
    const { questions, rows } = await getPreview(windowsFile);

    expect(rows).toEqual([]);
    expect(questions[0].options[0]).toMatchObject({
      example: 'Jürg, Peñalvero',
      choices: { encoding: 'windows-1252' },
    });
  });

  test('the chosen encoding is used', async () => {
    const { rows } = await getPreview(windowsFile, { encoding: 'windows-1252' });

    expect(rows[0]).toMatchObject({ firstName: 'Jürg', lastName: 'Peñalvero', outcome: 'new' });
  });

  test('a row that stays unreadable is left out', async () => {
    const { rows } = await getPreview(windowsFile, { encoding: 'utf-8' });

    expect(rows.map(({ outcome }) => outcome)).toEqual(['leftOut', 'new']);
  });
});

describe('xlsx', () => {
  const wrenSheet = [['Summer'], [], HEADINGS, WREN_CELLS.with(2, new Date('2016-03-14'))];

  test('date cells are read from the one sheet that holds families', async () => {
    const file = createXlsx({ Notes: [['Read me'], ['Kept by the office']], Campers: wrenSheet });

    expect(await getPreview(file)).toMatchObject({ questions: [], rows: [{ ...WREN, rowNumber: 4 }] });
  });

  test('several sheets of families are a question', async () => {
    const { questions } = await getPreview(createXlsx({ July: wrenSheet, August: wrenSheet }));

    expect(questions[0].options.map(({ choices }) => choices)).toEqual([{ sheet: 'July' }, { sheet: 'August' }]);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', () => '', 400, 'no rows'],
    ['a PDF', () => '%PDF-1.7\n'.repeat(50), 400, 'This is a PDF'],
    ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 400, 'old or password-protected'],
    ['a truncated workbook', () => createXlsx({ Campers: [HEADINGS] }).subarray(0, 200), 400, 'as a workbook'],
    ['too many rows', () => createCsv(...Array(LIMITS.importRows + 1).fill('Wren')), 413, '20,000 rows'],
    ['too many bytes', () => Buffer.alloc(LIMITS.importBytes + 1, 'a'), 413, '5 MB'],
    [
      'a workbook too large unpacked',
      () => createXlsx({ Campers: ' '.repeat(LIMITS.importUnpackedBytes) }),
      413,
      '50 MB',
    ],
    [
      'a cell in a sheet’s far corner',
      () => createXlsx({ Campers: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      413,
      '500 columns',
    ],
  ])('%s is refused with the cause', async (_, createContent, status, cause) => {
    expect(await requestPreview(createContent())).toMatchObject({
      status,
      body: { message: expect.stringContaining(cause) },
    });
  });
});
