import { clampPage } from '../limits.js';

const HOLD_MS = 1000;
/** An iOS view that cannot scroll far enough keeps naming another page; it is not fought for ever. */
const MAX_CORRECTIONS = 3;

/**
 * Turns react-native-pdf's page reports into true pages. After a load, a resize or a jump the
 * native view passes through pages that nobody chose, so the page is held, and set again if the
 * view strays, until the reader touches it or it has had time to settle.
 *
 * `reversed` is Android's right-to-left mode, which numbers pages from the end.
 */
export function createPageKeeper({
  initialPage,
  android,
  reversed,
  setNativePage,
  onPage,
  onLinkJump,
}) {
  let page = clampPage(initialPage);
  let pageCount = 0;
  let announced = null;
  let hold = { until: 0 };

  const translate = (number) => (reversed ? pageCount + 1 - number : number);

  function moveTo(target) {
    page = clampPage(target, pageCount);
    if (page !== announced) onPage((announced = page));
  }

  function holdPage() {
    hold = { until: Date.now() + HOLD_MS, corrections: MAX_CORRECTIONS };
  }

  function goTo(target) {
    if (!pageCount) {
      page = clampPage(target);
      return;
    }
    holdPage();
    moveTo(target);
    setNativePage(translate(page));
  }

  /** Android finds its own way back to the very line, which setting the page would lose. */
  const restore = () => (android ? holdPage() : goTo(page));

  function correct() {
    // On Android a fling outlives a jump, and undoes it on every frame until it ends.
    if (android) goTo(page);
    else if (hold.corrections-- > 0) setNativePage(page);
  }

  return {
    goTo,
    loaded(count) {
      const isFirstLoad = !pageCount;
      pageCount = count;
      if (isFirstLoad) goTo(page);
      else restore();
    },
    resized: restore,
    touched() {
      hold.until = 0;
    },
    distanceTo: (nativePage) => Math.abs(translate(nativePage) - page),
    reported(nativePage) {
      const shown = translate(nativePage);
      if (shown === page || shown < 1 || shown > pageCount) return;
      if (Date.now() < hold.until) correct();
      else moveTo(shown);
    },
    /** A link ignores the reversal, so the number that it lands on is the page that it meant. */
    linked(target) {
      if (target !== page) onLinkJump(page);
      if (reversed) goTo(target);
      else moveTo(target);
    },
  };
}
