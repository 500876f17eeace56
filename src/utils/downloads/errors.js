const TRANSIENT = ['network', 'stalled', 'busy', 'server', 'incomplete'];
const LASTING = ['missing', 'refused', 'loginPage', 'checksum', 'diskFull', 'storage', 'damaged'];

export const CAUSES = [...TRANSIENT, ...LASTING];
/** Causes that time or another connection may cure. */
export const PASSING_CAUSES = [...TRANSIENT, 'loginPage'];
/** Causes that a catalog newer than ours would explain. */
export const OUTDATED_CAUSES = ['missing', 'refused', 'checksum', 'incomplete'];

/** `reason` is one of `CAUSES`. `resumed` marks a bad file that may be a mix of two versions. */
export class DownloadError extends Error {
  constructor(reason, { retryAfterMs = 0, resumed = false } = {}) {
    super(`The download failed: ${reason}`);
    Object.assign(this, { reason, retryAfterMs, resumed, transient: TRANSIENT.includes(reason) });
  }
}

/** Any error but the transfer's own comes from the file system, which has no common error codes. */
export function causeOf(error) {
  if (error instanceof DownloadError) return error.reason;
  return /quota|space/i.test(`${error.name} ${error.message}`) ? 'diskFull' : 'storage';
}
