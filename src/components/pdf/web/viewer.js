import { openDocument } from '../engine';
import { clampPage, isWebLink } from '../limits';
import { pagedLayout } from './layout/pagedLayout';
import { scrollLayout } from './layout/scrollLayout';
import { createStage } from './layout/stage';
import { watchKeys } from './keys';
import { createMotion } from './motion';
import { createPainter } from './painter';
import { watchPointers } from './pointers';
import { watchWheel } from './wheel';

const FILE_ERRORS = ['password', 'damaged', 'missing'];

const measure = (surface) => ({
  width: surface.clientWidth,
  height: surface.clientHeight,
  density: window.devicePixelRatio,
});

/** Shows a book in the element `surface`. `emit` calls one of PdfView's callbacks by name. */
export function createViewer(surface, { localPath, mode, ...opening }, emit) {
  const pdf = openDocument(localPath, clampPage(opening.initialPage));
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const paged = mode === 'paged';
  const layout = paged ? pagedLayout : scrollLayout;
  let loading = null;
  let announcedPage = null;

  const stage = createStage({ ...opening, layout, viewport: measure(surface) }, show);
  const motion = createMotion(stage, () => {
    show();
    emit('onZoomChange', stage.camera.zoom);
  });
  const painter = createPainter(surface, pdf, {
    onError: fail,
    onDrawn(page, aspect) {
      if (page <= stage.scene.pageCount) stage.learnAspect(page, aspect);
      else show();
      // The outline can be long, so it is read once there is a page to look at.
      loading ??= announceLoad().catch(fail);
    },
  });
  const resizes = new ResizeObserver(() => {
    // A screen that is covered by another has no size.
    if (surface.clientWidth > 0) stage.resize(measure(surface));
  });

  function show() {
    if (signal.aborted) return;
    const { page, scene } = stage;
    painter.paint(stage.frames(), { currentPage: page, scene, zooming: motion.isZooming() });
    if (announcedPage && page !== announcedPage) emit('onPageChange', (announcedPage = page));
  }

  async function announceLoad() {
    emit('onShown');
    const outline = await pdf.outline();
    if (signal.aborted) return;
    emit('onLoad', { pageCount: stage.scene.pageCount, outline });
    emit('onPageChange', (announcedPage = stage.page));
  }

  function jumpTo(target) {
    if (clampPage(target, stage.scene.pageCount) !== stage.page) emit('onLinkJump', stage.page);
    motion.goTo(target);
  }

  async function tap(point) {
    const spot = stage.spotAt(point);
    const link = spot && (await pdf.linkAt(spot).catch(fail));
    if (signal.aborted) return;
    if (link?.page) jumpTo(link.page);
    else if (link && isWebLink(link.url)) emit('onWebLink', link.url);
    else emit('onTap', { x: point.x / surface.clientWidth, y: point.y / surface.clientHeight });
  }

  function listen(pageCount) {
    if (signal.aborted) return;
    stage.setPageCount(pageCount);
    const book = { paged, rtl: opening.rtl, jumpTo };
    watchPointers(surface, motion, tap, signal);
    watchWheel(surface, motion, book, signal);
    watchKeys(surface, motion, book, signal);
  }

  function fail({ message }) {
    if (signal.aborted) return;
    close();
    emit('onError', FILE_ERRORS.includes(message) ? message : 'engine');
  }

  function close() {
    lifetime.abort();
    resizes.disconnect();
    motion.dispose();
    painter.clear();
    pdf.close();
  }

  pdf.pageCount.then(listen, fail);
  resizes.observe(surface);
  show();
  setTimeout(() => signal.aborted || painter.prepare(stage.scene));
  return { goToPage: motion.goTo, close };
}
