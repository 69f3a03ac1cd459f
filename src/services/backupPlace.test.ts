import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { backupPlace } from './backupPlace';

test('a backup is made, read back by its id and removed, twice over', async () => {
  const picked = new Directory(Paths.cache, 'picked');
  picked.create();
  Directory.pickDirectoryAsync = jest.fn(async () => picked);
  const id = await backupPlace.create(await backupPlace.choose(), 'days.json');
  await backupPlace.write(id, 'Café');
  expect(Buffer.from(await backupPlace.read(id)).toString()).toBe('Café');
  expect(id).toBe(
    Platform.OS === 'ios' ? 'Backups/days.json' : `${picked.uri.replace(/\/$/, '')}/days.json`,
  );
  await backupPlace.remove(id);
  await expect(backupPlace.remove(id)).resolves.toBeUndefined();
});
