import { foldSearchText } from '../common/search';

function splitWords(text: string): string[] {
  return foldSearchText(text)
    .split(/[\s.,;:!?()"“”/–—-]+/)
    .filter(Boolean);
}

/** Whether a "do not release to" note holds the first and last word of `name`, ignoring case and accents. */
export function isNamedInRestriction(name: string, note: string | null): boolean {
  const noteWords = new Set<string | undefined>(splitWords(note ?? ''));
  const nameWords = splitWords(name);
  return noteWords.has(nameWords[0]) && noteWords.has(nameWords.at(-1));
}
