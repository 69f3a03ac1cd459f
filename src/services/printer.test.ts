import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { paperFor } from '../core/report/page';
import { printer } from './printer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('a report is shared under its own name, again and again, and then forgotten', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'random.pdf');
    file.write(html);
    return { uri: file.uri };
  });
  for (const html of ['one', 'two']) await printer.sharePdf('days.pdf', html, paperFor('GB'));
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect([shared.name, await shared.text()]).toEqual(['days.pdf', 'two']);
  await printer.forget();
  expect(shared.exists).toBe(false);
});
