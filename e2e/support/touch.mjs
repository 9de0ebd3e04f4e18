import { setTimeout } from 'node:timers/promises';

const CLICK_DELAY_MS = 500;

/** Waits until `locator` is still and takes touches, and returns its center. */
export async function getTapPoint(locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps `point` twice, `intervalMs` apart, whatever lies under it. */
export async function doubleTap(page, { x, y }, intervalMs) {
  const firstTap = page.touchscreen.tap(x, y);
  await setTimeout(intervalMs);
  await Promise.all([firstTap, page.touchscreen.tap(x, y)]);
  // Chromium dispatches a tap's click after the touch is acknowledged.
  await setTimeout(CLICK_DELAY_MS);
}

/** Drags a finger slowly from the center of `locator` down by `distance` pixels. */
export async function swipeDown(page, locator, distance) {
  const { x, y } = await getTapPoint(locator);
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x, y }]);
  for (let offset = 5; offset <= distance; offset += 5) {
    await dispatchTouch('touchMove', [{ x, y: y + offset }]);
    await setTimeout(16);
  }
  await dispatchTouch('touchEnd', []);
}
