import { clampPage } from './limits.js';

const HOLD_MS = 1000;
/** A view that cannot scroll far enough keeps naming another page; it is not fought for ever. */
const MAX_CORRECTIONS = 3;

/**
 * Turns react-native-pdf's page reports into true pages. After a load, a resize or a jump the
 * native view passes through pages that nobody chose, so the page is held, and set again if the
 * view strays, until the reader touches it or it has had time to settle.
 *
 * `reversed` is Android's right-to-left mode, which numbers pages from the end.
 */
export function createPageKeeper({ initialPage, reversed, setNativePage, onPage, onLinkJump }) {
  let page = clampPage(initialPage);
  let pageCount = 0;
  let announced = null;
  let hold = { until: Infinity, corrections: 0 };

  const translate = (number) => (reversed ? pageCount + 1 - number : number);

  function moveTo(target) {
    page = clampPage(target, pageCount);
    if (page !== announced) onPage((announced = page));
  }

  function goTo(target) {
    if (!pageCount) {
      page = clampPage(target);
      return;
    }
    hold = { until: Date.now() + HOLD_MS, corrections: MAX_CORRECTIONS };
    moveTo(target);
    setNativePage(translate(page));
  }

  return {
    goTo,
    loaded(count) {
      pageCount = count;
      goTo(page);
    },
    resized: () => goTo(page),
    touched() {
      if (pageCount) hold.until = 0;
    },
    reported(nativePage, { afterTap }) {
      const shown = translate(nativePage);
      if (shown === page || shown < 1 || shown > pageCount) return;
      if (Date.now() < hold.until) {
        if (hold.corrections-- > 0) setNativePage(translate(page));
      } else if (afterTap && Math.abs(shown - page) > 1) {
        onLinkJump(page);
        // A link ignores the reversal, so the number that it lands on is the page that it meant.
        if (reversed) goTo(nativePage);
        else moveTo(shown);
      } else {
        moveTo(shown);
      }
    },
  };
}
