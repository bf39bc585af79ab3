import { foldSearchText } from '../common/search';
import { GENDERS, type Gender } from '../registration/child';

const MAX_SHOWN_LENGTH = 60;
// A replacement or control character, a lone surrogate, or UTF-8 that was once read as Windows-1252.
const UNREADABLE_TEXT = /[\uFFFD\p{Cs}]|[^\P{Cc}\s]|[ÃÂ][\u00A1-\u00BF]/u;
const SURNAME_PARTICLE = /^(van|von|de|der|den|del|della|di|da|dos|du|la|le|al|el|bin|ter|ten)$/i;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

const GENDER_PATTERNS: Record<Gender, RegExp> = {
  female: /^(f|female|girl|g|w|weiblich|madchen|fille|feminin|femenino|meisje)$/,
  male: /^(m|male|boy|b|mannlich|junge|garcon|masculin|masculino|jongen)$/,
  other: /^(x|o|other|nonbinary|nb|d|divers|autre|otro|anders)$/,
};
const BLANK_GENDER = /^(|u|na|unknown|unspecified|prefernottosay|unbekannt|inconnu)$/;

/** Removes what a spreadsheet adds around text: padding, invisible marks, the guards `'+44` and `="0770"`, and `.0`. */
export function cleanCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u2060\uFEFF\p{Bidi_Control}]/gu, '')
    .replace(/(?<!\0)\0+$/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[-+=@\d])/, '')
    .replace(/^(\d+)[.,]0+$/, '$1');
}

export function isUnreadable(text: string): boolean {
  return UNREADABLE_TEXT.test(text);
}

export function shortenCell(text: string): string {
  return text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text;
}

/** Null for a blank gender, and undefined for one that is not understood. */
export function parseGender(text: string): Gender | null | undefined {
  const foldedText = foldSearchText(text).replace(/[\s./-]/g, '');
  return BLANK_GENDER.test(foldedText) ? null : GENDERS.find((gender) => GENDER_PATTERNS[gender].test(foldedText));
}

/** Splits "Oosk, Mary Beth" at the comma, and "Mary Beth van der Oosk" before the surname's particles. */
export function splitFullName(fullName: string): { firstName: string; lastName: string } {
  const [beforeComma = '', afterComma] = fullName.split(/ ?, ?(.*)/);
  if (afterComma && !NAME_SUFFIX.test(afterComma)) return { firstName: afterComma, lastName: beforeComma };
  const words = fullName.split(/[ ,]+/);
  let surnameIndex = Math.max(1, words.length - (NAME_SUFFIX.test(words.at(-1) ?? '') ? 2 : 1));
  while (surnameIndex > 1 && SURNAME_PARTICLE.test(words[surnameIndex - 1] ?? '')) surnameIndex -= 1;
  return { firstName: words.slice(0, surnameIndex).join(' '), lastName: words.slice(surnameIndex).join(' ') };
}

/** The first address of a cell such as "Jo <jo@example.org>; sam@example.org". It is not yet validated. */
export function extractEmail(text: string): string {
  const firstAddress = /^[^@<]*<([^>]*)>/.exec(text)?.[1] ?? /^[^@]*@[^;,/]*/.exec(text)?.[0] ?? text;
  return firstAddress.replace(/^mailto:|\.$/gi, '');
}
