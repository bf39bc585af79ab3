import pdfmake from 'pdfmake';
import type { Content, StyleDictionary, TDocumentDefinitions } from 'pdfmake/interfaces';
import { PDF_COLORS } from './content';
import { assignFonts, DEFAULT_FONT, FONT_FAMILIES } from './fonts';
import type { PdfTask } from './render-pdf';

const PAGE_MARGIN = 40;
const FONT_PATHS = Object.values(FONT_FAMILIES).flatMap((family) => Object.values(family));

const STYLES: StyleDictionary = {
  title: { fontSize: 20, bold: true },
  heading: { fontSize: 12, bold: true, margin: [0, 12, 0, 6] },
  tableHeading: { fontSize: 8.5, bold: true, color: PDF_COLORS.brand },
  soft: { color: PDF_COLORS.softText },
  good: { color: PDF_COLORS.good },
  danger: { color: PDF_COLORS.danger, bold: true },
};

pdfmake.setFonts(FONT_FAMILIES);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((filePath) => FONT_PATHS.includes(filePath));
pdfmake.setTableLayouts({
  house: {
    hLineWidth: (lineIndex) => (lineIndex === 0 ? 0 : 0.5),
    hLineColor: PDF_COLORS.line,
    vLineWidth: () => 0,
    fillColor: (rowIndex, { table }) => (rowIndex < (table.headerRows ?? 0) ? PDF_COLORS.brandTint : null),
    paddingLeft: () => 6,
    paddingRight: () => 6,
    paddingTop: () => 5,
    paddingBottom: () => 5,
  },
});

function createHouseLayout({ title, subtitle, organisationName, footerText, content }: PdfTask): TDocumentDefinitions {
  const titleBlock: Content = {
    margin: [0, 0, 0, 16],
    stack: [
      { text: organisationName, bold: true, fontSize: 11, color: PDF_COLORS.brand },
      { text: title, style: 'title', margin: [0, 2] },
      { text: subtitle ?? '', style: 'soft' },
    ],
  };
  return {
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 52],
    content: assignFonts([titleBlock, ...content]),
    background: (_pageNumber, { width }) => ({
      canvas: [
        { type: 'rect', x: PAGE_MARGIN, y: 24, w: width - 2 * PAGE_MARGIN, h: 3, color: PDF_COLORS.brand },
        { type: 'rect', x: PAGE_MARGIN, y: 24, w: 56, h: 3, color: PDF_COLORS.amber },
      ],
    }),
    footer: (pageNumber, pageCount) =>
      assignFonts<Content>({
        columns: [footerText, { text: `Page ${pageNumber} of ${pageCount}`, width: 80, alignment: 'right' }],
        style: 'soft',
        fontSize: 8,
        margin: [PAGE_MARGIN, 16, PAGE_MARGIN, 0],
      }),
  };
}

export default function renderPdfTask(task: PdfTask): Promise<Uint8Array> {
  return pdfmake
    .createPdf({
      ...createHouseLayout(task),
      info: { title: task.title, author: task.organisationName, creator: 'Bunkbell' },
      language: 'en-GB',
      pageSize: 'A4',
      pageOrientation: task.orientation,
      defaultStyle: { font: DEFAULT_FONT, fontSize: 9.5, color: PDF_COLORS.text },
      styles: STYLES,
    })
    .getBuffer();
}
