import { getDocumentAsync } from 'expo-document-picker';
import { freeName } from '../../src/core/fileNames';
import { removeAll } from '../../src/storage/fileWrites';
import type { BackupPlace, Files, Folder, FolderFile } from '../../src/types/services';

const describe = (file: File): FolderFile => ({
  name: file.name,
  size: file.size,
  modifiedAt: file.lastModified,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
});

/** The browser's private file system survives a reload, as a phone's folders do. */
function folderNamed(folderName: string): Folder {
  const directory = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, { create: true });
  const open = async (name: string) => (await (await directory()).getFileHandle(name)).getFile();
  const remove = async (name: string) => (await directory()).removeEntry(name);

  async function write(name: string, content: string | File) {
    const handle = await (await directory()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(content);
    await stream.close();
  }

  return {
    async list() {
      const names: string[] = [];
      for await (const name of (await directory()).keys()) names.push(name);
      return (await Promise.all(names.map(open))).map(describe);
    },
    read: async (name) => describe(await open(name)).bytes(),
    write,
    async rename(name, newName) {
      await write(newName, await open(name));
      await remove(name);
    },
    remove,
  };
}

export const files: Files = {
  exports: folderNamed('exports'),
  recovery: folderNamed('recovery'),
  safety: folderNamed('safety'),

  /** A download stands in for the share sheet. */
  async share(name) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([(await files.exports.read(name)).slice()]));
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

export const backupFolder = folderNamed('backups');

/** As on an iPhone, the folder is the app's own. */
export const backupPlace: BackupPlace = {
  isChosenByUser: false,
  choose: async () => 'backups',
  async create(_, name) {
    const there = await backupFolder.list();
    return freeName(name, (tried) => there.some((file) => file.name === tried));
  },
  write: backupFolder.write,
  read: backupFolder.read,
  remove: async (id) =>
    removeAll(
      backupFolder,
      (await backupFolder.list()).filter(({ name }) => name === id),
    ),
};
