import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files, Folder } from '../types/services';

const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' };

function folderAt(directory: Directory): Folder {
  const fileNamed = (name: string) => new File(directory, name);
  return {
    list: async () =>
      (directory.exists ? directory.list() : [])
        .filter((item) => item instanceof File)
        .map((file) => ({
          name: file.name,
          size: file.size,
          modifiedAt: file.lastModified ?? 0,
          bytes: () => file.bytes(),
        })),
    read: async (name) => fileNamed(name).bytes(),
    async write(name, text) {
      directory.create({ idempotent: true });
      fileNamed(name).write(new TextEncoder().encode(text));
    },
    rename: async (name, newName) => fileNamed(name).rename(newName),
    remove: async (name) => fileNamed(name).delete(),
  };
}

// A folder of its own, because libraries keep files in the documents folder too.
const EXPORTS = new Directory(Paths.document, 'exports');

export const files: Files = {
  exports: folderAt(EXPORTS),
  recovery: folderAt(new Directory(Paths.document, '.recovery')),
  // An iPhone backs its documents folder up, and its cache not.
  safety: folderAt(new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, '.safety')),

  share: async (name) =>
    shareAsync(new File(EXPORTS, name).uri, /\.csv$/i.test(name) ? CSV_TYPE : JSON_TYPE),

  async pick() {
    // Android labels CSV files in many ways, so no type is ruled out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: file.size || asset.size || null,
      bytes: () => file.bytes(),
      release() {
        // iOS hands over a copy. Android hands over the user's original.
        if (Platform.OS === 'ios' && file.exists) file.delete();
      },
    };
  },
};
