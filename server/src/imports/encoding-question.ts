import { isUnreadable, shortenCell } from '@bunkbell/core/imports/cells';
import { ENCODINGS, type Encoding, type ImportQuestion } from '@bunkbell/core/imports/schemas';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';

const EXAMPLE_WORD_COUNT = 3;
const NON_ASCII_WORD = /[A-Za-z]{0,20}\P{ASCII}[A-Za-z\P{ASCII}]{0,20}/gu;

const ENCODING_LABELS: Record<Encoding, string> = {
  'windows-1252': 'Western European',
  macintosh: 'Western European, from a Mac',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  shift_jis: 'Japanese',
  gbk: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'euc-kr': 'Korean',
  'utf-16le': 'Unicode (UTF-16)',
  'utf-16be': 'Unicode (UTF-16, big-endian)',
  'utf-8': 'None of these. Leave out the unreadable rows',
};

function findExampleWords(text: string): string {
  const words = new Set<string>();
  for (const [word] of text.matchAll(NON_ASCII_WORD)) {
    if (words.add(word).size === EXAMPLE_WORD_COUNT) break;
  }
  return shortenCell([...words].join(', ') || text);
}

/** Offers each encoding in which the whole file is readable, with words from the file as that encoding spells them. */
export function createEncodingQuestion(bytes: Uint8Array): ImportQuestion {
  const options = ENCODINGS.flatMap((encoding) => {
    const option = { label: ENCODING_LABELS[encoding], choices: { encoding } };
    if (encoding === 'utf-8') return [option];
    const text = legacyHookDecode(bytes, encoding);
    return isUnreadable(text) || !/[\r\n]/.test(text) ? [] : [{ ...option, example: findExampleWords(text) }];
  });
  return {
    kind: 'encoding',
    message: 'Some letters in this file are unreadable. Which of these is spelt correctly?',
    options,
  };
}
