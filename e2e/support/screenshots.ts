import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '@playwright/test';

import { PROJECT_DIRECTORY } from '@dev/paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const STABILITY_INTERVAL_MS = 250;
const MAX_CAPTURE_COUNT = 12;

/** The rules that also apply on a phone: labels and contrast. */
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
];

/** Captures until two images match, because sheets animate in JavaScript. */
async function saveStableScreenshot(
  page: Page,
  filePath: string,
): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const image = await page.screenshot({
      path: filePath,
      animations: 'disabled',
    });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
  );
}

/**
 * Saves the screen as `screenshots/<variant>/<name>.png`. A missing label or
 * low contrast fails the test, after its remaining scenes are captured.
 */
export async function captureScene(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name;
  await saveStableScreenshot(
    page,
    path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
  );
  expect
    .soft(await listViolations(page), `accessibility of ${name}`)
    .toEqual([]);
}
