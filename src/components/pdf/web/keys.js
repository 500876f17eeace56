const LINE = 60;
const KEY_USERS = 'input, textarea, select, [role=slider], [role=tablist], [role=dialog]';

/** Keys belong to the page unless it is covered, or a control that uses them has the focus. */
function isForPage(event, surface) {
  const { target, key } = event;
  if (event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return false;
  if (target.closest(KEY_USERS) || (key === ' ' && target !== document.body)) return false;
  const covered = surface.closest('[inert], [aria-hidden=true]');
  return !covered && !document.querySelector('[aria-modal=true]');
}

/** Arrows scroll where there is room and otherwise turn the page, in the book's direction. */
export function watchKeys(surface, motion, { paged, rtl, jumpTo }, signal) {
  const across = (side) => motion.scrollBy(side * LINE, 0) || motion.turn(rtl ? -side : side);
  const along = (side) => motion.scrollBy(0, side * LINE) || (paged && motion.turn(side));
  const actions = {
    ArrowLeft: () => across(-1),
    ArrowRight: () => across(1),
    ArrowUp: () => along(-1),
    ArrowDown: () => along(1),
    PageUp: () => motion.advance(-1),
    PageDown: () => motion.advance(1),
    ' ': (event) => motion.advance(event.shiftKey ? -1 : 1),
    Home: () => jumpTo(1),
    End: () => jumpTo(Infinity),
  };

  function keydown(event) {
    if (!actions[event.key] || !isForPage(event, surface)) return;
    event.preventDefault();
    actions[event.key](event);
  }

  document.addEventListener('keydown', keydown, { signal });
}
