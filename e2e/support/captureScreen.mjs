import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/paths.mjs';

const MAX_CAPTURE_COUNT = 6;
const RENDERING_PDF_SELECTOR = 'div[aria-busy="true"]';
const MODAL_SELECTOR = '[aria-modal="true"]';
const FAILING_IMPACTS = ['serious', 'critical'];

// Animations that run in JavaScript have ended when two captures are equal. A camera image never
// settles, hence the limit.
async function takeStableScreenshot(page) {
  await expect(page.locator(RENDERING_PDF_SELECTOR)).toHaveCount(0);
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...[...document.images].map((image) => image.decode()),
    ]),
  );
  let screenshot = await page.screenshot({ animations: 'disabled' });
  for (let count = 1; count < MAX_CAPTURE_COUNT; count += 1) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({ animations: 'disabled' });
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

async function findAccessibilityViolations(page) {
  // The default mode opens a further page for each check, only to cover cross-origin frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // The screen behind an open sheet is dimmed on purpose.
  if ((await page.locator(MODAL_SELECTOR).count()) > 0) axe.include(MODAL_SELECTOR);
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

// Runs in the page. The app's views clip their content, so the document itself never overflows.
function findOverflowingTexts() {
  function isInHorizontalScrollView(element) {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    const isScrollable = ['auto', 'scroll'].includes(overflowX) && overflowY === 'hidden';
    return isScrollable || isInHorizontalScrollView(element.parentElement);
  }

  function crossesViewportEdge(element) {
    const { left, right } = element.getBoundingClientRect();
    return [0, innerWidth].some((edge) => left < edge - 1 && right > edge + 1);
  }

  return [...document.querySelectorAll('[dir="auto"], [role="button"], button, input, textarea')]
    .filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    )
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .filter((element) => crossesViewportEdge(element) && !isInHorizontalScrollView(element))
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Writes screenshots/<project>/<name>.png, and checks the screen without ending the test. */
export async function captureScreen(page, name) {
  const filePath = path.join(
    ROOT_DIRECTORY,
    'screenshots',
    test.info().project.name,
    `${name}.png`,
  );
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await takeStableScreenshot(page));

  expect.soft(await findAccessibilityViolations(page), `axe violations on ${name}`).toEqual([]);
  expect.soft(await page.evaluate(findOverflowingTexts), `overflow on ${name}`).toEqual([]);
}
