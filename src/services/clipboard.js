import { setStringAsync } from 'expo-clipboard';

/** Rejects if the device refuses. */
export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new Error('The text could not be copied');
}
