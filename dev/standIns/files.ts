import { getDocumentAsync } from 'expo-document-picker';
import type { Files, FolderFile } from '../../src/types/services';

// The browser's private file system survives a reload, as a phone's folder does.
const folder = () => navigator.storage.getDirectory();

const open = async (name: string) => (await (await folder()).getFileHandle(name)).getFile();

const describe = (file: File): FolderFile => ({
  name: file.name,
  size: file.size,
  modifiedAt: file.lastModified,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
});

async function write(name: string, content: string | File) {
  const handle = await (await folder()).getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  await stream.write(content);
  await stream.close();
}

export const files: Files = {
  async list() {
    const names = await Array.fromAsync((await folder()).keys());
    return (await Promise.all(names.map(open))).map(describe);
  },

  read: async (name) => describe(await open(name)).bytes(),

  write,

  async rename(name, newName) {
    await write(newName, await open(name));
    await files.remove(name);
  },

  remove: async (name) => (await folder()).removeEntry(name),

  /** A download stands in for the share sheet. */
  async share(name) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await open(name));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pick() {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const asset = assets?.[0];
    return asset?.file
      ? { ...describe(asset.file), release: () => URL.revokeObjectURL(asset.uri) }
      : null;
  },
};
