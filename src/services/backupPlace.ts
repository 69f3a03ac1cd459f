import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { freeName } from '../core/fileNames';
import { isObject } from '../core/json';
import type { BackupPlace } from '../types/services';

// Only on Android does a chosen folder stay writable after a restart.
const isChosenByUser = Platform.OS === 'android';

// An iPhone moves the app's folder at each update, so ids there are relative to it.
const fileWith = (id: string) => (isChosenByUser ? new File(id) : new File(Paths.document, id));

export const backupPlace: BackupPlace = {
  isChosenByUser,

  async choose() {
    if (!isChosenByUser) return 'Backups';
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (isObject(error) && error.code === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  },

  async create(folder, name) {
    // Android's provider finds a free name by itself.
    if (isChosenByUser) return new Directory(folder).createFile(name, 'application/json').uri;
    const id = freeName(`${folder}/${name}`, (tried) => fileWith(tried).exists);
    fileWith(id).create({ intermediates: true });
    return id;
  },

  write: async (id, text) => fileWith(id).write(new TextEncoder().encode(text)),
  read: async (id) => fileWith(id).bytes(),

  async remove(id) {
    if (fileWith(id).exists) fileWith(id).delete();
  },
};
