import type { Locator } from '@playwright/test';

const LONG_PRESS_MS = 800;
const DRAG_STEP_COUNT = 20;

export async function longPress(target: Locator): Promise<void> {
  await target.click({ delay: LONG_PRESS_MS });
}

/** Holds `source` until a drag starts, then drops it on the centre of `target`. */
export async function dragOnto(
  source: Locator,
  target: Locator,
): Promise<void> {
  const page = source.page();
  await source.hover();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`The drag target ${target} is not visible`);
  }
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, {
    steps: DRAG_STEP_COUNT,
  });
  await page.mouse.up();
}
