import { memoize } from 'es-toolkit';
import { create as parseFont, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

function createFontFamily(normal: string, bold: string) {
  return { normal, bold, italics: normal, bolditalics: bold };
}

/** In order of preference. Inter covers Latin, Greek and Cyrillic, DejaVu symbols and more alphabets, Noto Chinese. */
export const FONT_FAMILIES = {
  Inter: createFontFamily(
    require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  ),
  DejaVu: createFontFamily(
    require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
    require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  ),
  Noto: createFontFamily(
    require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
    require.resolve('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf'),
  ),
};

type FontName = keyof typeof FONT_FAMILIES;

export const DEFAULT_FONT: FontName = 'Inter';

/** The properties of a pdfmake node that hold further nodes. */
const CONTENT_KEYS = ['text', 'stack', 'columns', 'table', 'body', 'ul', 'ol'];

const openFont = memoize((name: FontName) => parseFont(readFileSync(FONT_FAMILIES[name].normal)) as Font);

/** A character that no font has stays in the default font, which draws a visible placeholder for it. */
const chooseFont = memoize((character: string): FontName => {
  if (/\p{C}/u.test(character)) return DEFAULT_FONT;
  const fontNames = Object.keys(FONT_FAMILIES) as FontName[];
  return fontNames.find((name) => openFont(name).hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) ?? DEFAULT_FONT;
});

export function splitIntoFontRuns(text: string): { text: string; font: FontName }[] {
  const runs: { text: string; font: FontName }[] = [];
  for (const character of text) {
    const font = chooseFont(character);
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.text += character;
    else runs.push({ text: character, font });
  }
  return runs;
}

/** Gives each run of text in `node` a font that has its glyphs, because pdfmake has no font fallback of its own. */
export function assignFonts<Node>(node: Node): Node {
  if (typeof node === 'string') {
    const runs = splitIntoFontRuns(node);
    return runs.every((run) => run.font === DEFAULT_FONT) ? node : ({ text: runs } as Node);
  }
  if (Array.isArray(node)) return node.map(assignFonts) as Node;
  if (typeof node !== 'object' || node === null) return node;
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, CONTENT_KEYS.includes(key) ? assignFonts(value) : value]),
  ) as Node;
}
