const STEPS = 8;

/**
 * Real touches, sent through the browser's input pipeline. Each finger is `[from, to]`, as
 * `{ x, y }`. `whileHeld` runs at the end of the movement, before the fingers lift.
 */
export async function drag(page, fingers, whileHeld) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const pointsAt = (fraction) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
  await touch('touchStart', pointsAt(0));
  for (let step = 1; step <= STEPS; step++) await touch('touchMove', pointsAt(step / STEPS));
  await whileHeld?.();
  await touch('touchEnd', []);
  await browser.detach();
}

/**
 * Two real taps on the middle of `control`, which the browser stamps as `gapMs` apart however slow
 * the machine is. `between` runs after the first, so that the second meets all that it brought.
 */
export async function doubleTap(control, { gapMs = 150, between } = {}) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const browser = await page.context().newCDPSession(page);
  const start = Date.now();
  async function tap(afterMs) {
    const touch = (type, touchPoints, heldMs) =>
      browser.send('Input.dispatchTouchEvent', {
        type,
        touchPoints,
        timestamp: (start + afterMs + heldMs) / 1000,
      });
    await touch('touchStart', [{ x: x + width / 2, y: y + height / 2 }], 0);
    await touch('touchEnd', [], 1);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.evaluate(() => (window.isDoubleTapping = true));
  await tap(0);
  await between?.();
  await page.evaluate(() => (window.isDoubleTapping = false));
  await tap(gapMs);
  await browser.detach();
}
