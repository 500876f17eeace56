// The second tap of a double tap is aimed at what the first one hit. By then a dialog has closed, a
// row has moved up or Pause has become Resume, so it does nothing. Every control asks here.

/** From the first finger's lifting to the second's landing, by the device's own clock. It is Android's limit. */
const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 36;
/** A switch or the page reports its tap late. After this, a screen reader must be the one to act. */
const LONGEST_REPORT_MS = 1000;

let touch = null;
let lastPress = null;

export function beginTouch(x, y, time) {
  const isSecond =
    lastPress !== null &&
    time - lastPress.time < DOUBLE_TAP_MS &&
    Math.hypot(x - lastPress.x, y - lastPress.y) < DOUBLE_TAP_DISTANCE;
  touch = { x, y, time, isSecond, heardAt: Date.now() };
}

export function endTouch(time) {
  if (touch) Object.assign(touch, { time, heardAt: Date.now() });
}

export function forgetTouches() {
  touch = null;
  lastPress = null;
}

/** Enough by itself for a control that is meant to be tapped again and again. */
export const isSecondTap = () =>
  Boolean(touch?.isSecond) && Date.now() - touch.heardAt < LONGEST_REPORT_MS;

/** Whether a control may act now. If it may, the rest of a double tap on it is dropped. */
export function claimTap() {
  if (isSecondTap()) return false;
  lastPress = touch;
  return true;
}
