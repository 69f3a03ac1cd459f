import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../types/services';

const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' };

/** A folder of its own, because libraries keep files in the documents folder too. */
function folder() {
  const directory = new Directory(Paths.document, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

const fileNamed = (name: string) => new File(folder(), name);

export const files: Files = {
  list: async () =>
    folder()
      .list()
      .filter((item) => item instanceof File)
      .map((file) => ({
        name: file.name,
        size: file.size,
        modifiedAt: file.lastModified ?? 0,
        bytes: () => file.bytes(),
      })),

  read: async (name) => fileNamed(name).bytes(),
  write: async (name, text) => fileNamed(name).write(new TextEncoder().encode(text)),
  rename: async (name, newName) => fileNamed(name).rename(newName),
  remove: async (name) => fileNamed(name).delete(),
  share: async (name) =>
    shareAsync(fileNamed(name).uri, /\.csv$/i.test(name) ? CSV_TYPE : JSON_TYPE),

  async pick() {
    // Android labels CSV files in many ways, so no type is ruled out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      size: copy.size,
      bytes: () => copy.bytes(),
      release() {
        if (copy.exists) copy.delete();
      },
    };
  },
};
