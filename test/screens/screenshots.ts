import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from '../support/chromium';
import { declareScreenTests, waitForStableScreen } from './catalogue';

const OUTPUT_DIRECTORY = 'screenshots';
const GAP = 16;

// Writes four pictures of each screen to screenshots/single, and one sheet of all four to screenshots.
await declareScreenTests(async (page, name) => {
  await mkdir(`${OUTPUT_DIRECTORY}/single`, { recursive: true });
  const tiles = [];
  for (const [sizeName, viewport, left] of [
    ['phone', PHONE_VIEWPORT, 0],
    ['wide', WIDE_VIEWPORT, PHONE_VIEWPORT.width + GAP],
  ]) {
    await page.setViewportSize(viewport);
    for (const [colorScheme, top] of [
      ['light', 0],
      ['dark', viewport.height + GAP],
    ]) {
      await page.emulateMedia({ colorScheme });
      await waitForStableScreen(page);
      const path = `${OUTPUT_DIRECTORY}/single/${name}-${sizeName}-${colorScheme}.png`;
      tiles.push({
        left,
        top,
        input: await page.screenshot({ path, style: '[data-testid^="dev-"] { display: none }' }),
      });
    }
  }
  const sheetSize = { width: PHONE_VIEWPORT.width + GAP + WIDE_VIEWPORT.width, height: 2 * WIDE_VIEWPORT.height + GAP };
  await sharp({ create: { ...sheetSize, channels: 3, background: 'grey' } })
    .composite(tiles)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
});
