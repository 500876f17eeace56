import { useEffect } from 'react';
import { checkVolume } from '../../store/downloads';

/** The check waits until the first pages are drawn, and a glance at a book never starts it. */
const DELAY_MS = 5000;
/** A larger file takes seconds to hash, and is checked only after a read has failed. */
const MAX_BYTES = 50_000_000;

const checked = new Set();

/**
 * PDFium and PDFKit draw a damaged page blank, and report no failure. So the shelf `entry` that is
 * being read has its checksums checked, once in a run of the app.
 */
export function useDamageCheck(entry) {
  const id = entry?.volume.sizeBytes <= MAX_BYTES ? entry.volume.id : undefined;
  const path = entry?.localPath;
  useEffect(() => {
    if (id === undefined || checked.has(path)) return undefined;
    const timer = setTimeout(() => {
      checked.add(path);
      checkVolume(id);
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [id, path]);
}
