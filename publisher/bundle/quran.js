export async function bundleQuran() {}
