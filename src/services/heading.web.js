/** A browser corrects for tilt itself and hides the field. It reports only changes, so they are repeated. */
export function watchHeading(intervalMs, onReading) {
  let alpha = null;
  const remember = (event) => (alpha = event.alpha);
  window.addEventListener('deviceorientationabsolute', remember);
  const timer = setInterval(() => {
    if (alpha !== null) onReading({ heading: window.screen.orientation.angle - alpha });
  }, intervalMs);
  return () => {
    window.removeEventListener('deviceorientationabsolute', remember);
    clearInterval(timer);
  };
}
