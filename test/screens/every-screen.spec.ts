import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { declareScreenTests } from './catalogue';

const require = createRequire(import.meta.url);
// The minified build, because it is injected into every screen.
const axeSource = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Runs in the page. Lists text and inputs that cross the right edge, outside a row that is meant to scroll sideways. */
function findOverflowingContent() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], input, select, textarea')]
    .filter(
      (element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element.parentElement),
    )
    .map((element) => element.ariaLabel ?? element.textContent);
}

await declareScreenTests(async (page) => {
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect(seriousViolations).toEqual([]);

  await page.setViewportSize(NARROW_VIEWPORT);
  await expect.poll(() => page.evaluate(findOverflowingContent), { timeout: 5000 }).toEqual([]);
});
