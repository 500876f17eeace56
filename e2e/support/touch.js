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
