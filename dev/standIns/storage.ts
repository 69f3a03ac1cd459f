import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import type { KeyValueStorage } from '../../src/types/services';

export const faults = createStore(() => ({ failWrites: false }));

async function unlessFailing(write: () => Promise<void>) {
  if (faults.getState().failWrites) throw new Error('The preview is set to fail writes');
  await write();
}

/** The real async-storage, behind the panel's switch for failing writes. */
export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  setItem: (key, value) => unlessFailing(() => AsyncStorage.setItem(key, value)),
  removeItem: (key) => unlessFailing(() => AsyncStorage.removeItem(key)),
};
