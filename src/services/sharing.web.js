/** The browser reads a download's address some time after the click. */
const DOWNLOAD_START_MS = 60_000;

export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error) => {
    // Closing the sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

/** A browser's download leaves no copy with the app. */
export function discardSharedFiles() {}

export async function shareJsonFile(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
