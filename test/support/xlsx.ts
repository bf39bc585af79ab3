import { strToU8, zipSync } from 'fflate';

const MAIN_NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const UNIX_EPOCH_SERIAL = 25_569;

function renderCell(value, address) {
  if (value instanceof Date) return `<c r="${address}" s="1"><v>${value / 86_400_000 + UNIX_EPOCH_SERIAL}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function renderRow(cells, rowIndex) {
  const getAddress = (columnIndex) => String.fromCharCode(65 + columnIndex) + (rowIndex + 1);
  return `<row r="${rowIndex + 1}">${cells.map((value, index) => renderCell(value, getAddress(index))).join('')}</row>`;
}

/** A minimal workbook. `sheets` maps each name to its rows of strings, numbers and dates, or to raw row XML. */
export function createXlsx(sheets) {
  const names = Object.keys(sheets);
  const sheetTags = names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`);
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const entries = {
    'xl/workbook.xml': `<workbook ${MAIN_NAMESPACE} xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}<Relationship Id="s" Type="${RELATIONSHIP_TYPE}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN_NAMESPACE}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  Object.values(sheets).forEach((rows, index) => {
    const rowXml = typeof rows === 'string' ? rows : rows.map(renderRow).join('');
    entries[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet ${MAIN_NAMESPACE}><sheetData>${rowXml}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)])), { level: 1 }),
  );
}
