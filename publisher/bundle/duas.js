export async function bundleDuas() {}
