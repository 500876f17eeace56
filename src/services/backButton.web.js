/** Escape stands in for the back button. A dialog keeps it to itself, and listens for its release. */
export function takeBackButton(onBack) {
  const listener = ({ key }) => key === 'Escape' && onBack();
  window.addEventListener('keyup', listener);
  return () => window.removeEventListener('keyup', listener);
}
