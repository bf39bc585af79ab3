import { extractText } from 'unpdf';

/** The text of every page, with each run of whitespace as one space. */
export async function extractPdfText(bytes) {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
