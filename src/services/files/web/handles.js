/** The folder of the origin-private file system that holds `name`, and the name within it. */
export async function locate(name, { create = false } = {}) {
  const folders = name.split('/');
  const leaf = folders.pop();
  let folder = await navigator.storage.getDirectory();
  for (const part of folders) folder = await folder.getDirectoryHandle(part, { create });
  return { folder, leaf };
}

export async function fileHandle(name, options) {
  const { folder, leaf } = await locate(name, options);
  return folder.getFileHandle(leaf, options);
}

export const openFile = async (name) => (await fileHandle(name)).getFile();
