export async function bundleVoices() {}
