// expo-file-system runs on the in-memory mock that the library ships for Jest.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { textOfFile } from '../core/transfer/readImport';
import { createFolder } from '../store/folder';
import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('an export is written, listed, shared with its type, and removed', async () => {
  const name = await createFolder(files).writeExport('csv', 'Café 🎉', new Date(2027, 2, 18));
  const listed = await files.list();
  expect(listed).toMatchObject([{ name: 'dayperch-2027-03-18.csv', size: 10 }]);
  expect(await textOfFile(listed[0])).toBe('Café 🎉');
  await files.share(name);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
  await files.remove(name);
  expect(await files.list()).toEqual([]);
});

test('a picked file is measured itself, and its copy is deleted afterwards', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write('12345');
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'days.csv', uri: copy.uri, size: 1 }],
  });
  const picked = await files.pick();
  expect(picked).toMatchObject({ name: 'days.csv', size: 5 });
  picked.release();
  expect(copy.exists).toBe(false);
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});
