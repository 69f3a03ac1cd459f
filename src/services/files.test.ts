// expo-file-system runs on the in-memory mock that the library ships for Jest.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { textOfFile } from '../core/transfer/readImport';
import { createExportFolder } from '../storage/exportFolder';
import { createPrivateText } from '../storage/privateText';
import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('an export is written, listed, shared with its type, and removed', async () => {
  const name = await createExportFolder(files.exports).writeExport(
    'dayperch-2027-03-18',
    'csv',
    'Café 🎉',
  );
  const listed = await files.exports.list();
  expect(listed).toMatchObject([{ name: 'dayperch-2027-03-18.csv', size: 10 }]);
  expect(await textOfFile(listed[0])).toBe('Café 🎉');
  await files.share(name);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
  await files.exports.remove(name);
  expect(await files.exports.list()).toEqual([]);
});

test('the safety copy lies outside the folder that the phone backs up, and is never listed', async () => {
  await createPrivateText(files.safety).write('days');
  const home = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  expect(new File(home, '.safety', '1.json').exists).toBe(true);
  expect(await files.exports.list()).toEqual([]);
});

test('a picked file is measured itself, is not copied, and is deleted only where it is iOS’s own copy', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write('12345');
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'days.csv', uri: copy.uri, size: 1 }],
  });
  const picked = await files.pick();
  expect(picked).toMatchObject({ name: 'days.csv', size: 5 });
  picked.release();
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  expect(copy.exists).toBe(Platform.OS === 'android');
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});
