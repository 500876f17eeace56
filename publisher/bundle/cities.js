export async function bundleCities() {}
