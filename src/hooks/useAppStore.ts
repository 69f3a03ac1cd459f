import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppStore } from '../store/appStore';
import type { AppState } from '../store/state';
import type { Settings } from '../types/model';

export const AppStoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('The app must be rendered inside AppStoreContext');
  return store;
}

/** Redraws the caller only when the selected value changes. */
export const useAppState = <Value>(select: (state: AppState) => Value) =>
  useStore(useAppStore().state, select);

export const useSetting = <Field extends keyof Settings>(field: Field) =>
  useAppState((state) => state.settings[field]);

export const useActions = () => useAppStore().actions;

export const useServices = () => useAppStore().services;
