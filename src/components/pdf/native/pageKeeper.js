import { clampPage } from '../limits.js';

const HOLD_MS = 1000;
/** An iOS view that cannot scroll far enough keeps naming another page; it is not fought for ever. */
const MAX_CORRECTIONS = 3;

/**
 * Passes on the pages that the reader chose, out of those that react-native-pdf reports.
 *
 * Android answers every jump with its page, so reports before that answer are out of date. PDFKit
 * passes through other pages after a load, a resize or a jump, and never says that it has settled.
 * There the page is held, and set again if the view strays, until a touch or for a moment.
 */
export function createPageKeeper({ initialPage, android, setNativePage, onPage }) {
  let page = clampPage(initialPage);
  let pageCount = 0;
  let announced = null;
  let jump = null;

  function moveTo(target) {
    page = clampPage(target, pageCount);
    if (page !== announced) onPage((announced = page));
  }

  function goTo(target) {
    if (!pageCount) {
      page = clampPage(target);
      return;
    }
    jump = { heldUntil: Date.now() + HOLD_MS, corrections: MAX_CORRECTIONS };
    moveTo(target);
    setNativePage(page);
  }

  /** Android finds its own way back to the very line, which setting the page would lose. */
  function restore() {
    if (!android) goTo(page);
  }

  return {
    goTo,
    loaded(count) {
      const isFirstLoad = !pageCount;
      pageCount = count;
      if (!isFirstLoad) restore();
      else if (android && page === clampPage(initialPage)) moveTo(page);
      else goTo(page);
    },
    resized: restore,
    touched() {
      jump = null;
    },
    reported(shown) {
      if (shown < 1 || shown > pageCount) return;
      if (android ? shown === page : Date.now() >= jump?.heldUntil) jump = null;
      if (!jump) moveTo(shown);
      else if (!android && shown !== page && jump.corrections-- > 0) setNativePage(page);
    },
  };
}
