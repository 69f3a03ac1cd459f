import type { ComponentType } from 'react';
import type { DateKey, Reminder, Settings, Status } from './model';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A tap on a reminder; `status` is set when it hit one of the buttons. */
export interface ReminderResponse {
  day: DateKey;
  status?: Status;
  /** The app stayed closed. */
  inBackground?: boolean;
}

export interface Notifier {
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces a pending reminder for the same day. */
  schedule(reminder: Reminder, text: string): Promise<void>;
  showNow(day: DateKey, text: string): Promise<void>;
  /** On Android that can include one whose time has passed. */
  pending(): Promise<Reminder[]>;
  /** Leaves a delivered reminder in the tray. */
  cancel(day: DateKey): Promise<void>;
  dismissDelivered(isAnswered: (day: DateKey) => boolean): Promise<void>;
  /** Reports each tap once, the one that launched the app included. A closed app runs until the listener is done. */
  onResponse(listener: (response: ReminderResponse) => Promise<void>): void;
}

export interface ReadableFile {
  name: string;
  /** In bytes; null where the system does not tell. */
  size: number | null;
  bytes(): Promise<Uint8Array>;
}

export interface FolderFile extends ReadableFile {
  modifiedAt: number;
}

interface PickedFile extends ReadableFile {
  /** Deletes the copy that the picker made. */
  release(): void;
}

export interface Folder {
  list(): Promise<FolderFile[]>;
  read(name: string): Promise<Uint8Array>;
  /** Not atomic: a failure can leave part of the text behind. */
  write(name: string, text: string): Promise<void>;
  /** Rejects when the new name is taken. */
  rename(name: string, newName: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Where automatic backups go. Folders and files are known by ids that outlast a restart. */
export interface BackupPlace {
  /** False where the folder is the app's own, and the phone's backup carries it. */
  isChosenByUser: boolean;
  /** Resolves to null when the user cancels. */
  choose(): Promise<string | null>;
  /** Makes a new file, and never takes another's place. */
  create(folder: string, name: string): Promise<string>;
  write(file: string, text: string): Promise<void>;
  read(file: string): Promise<Uint8Array>;
  /** Does nothing if it is gone already. */
  remove(file: string): Promise<void>;
}

/** The app's folders, and the ways in and out of the app. */
export interface Files {
  /** Exports and backups, which the user can list, share and delete. */
  exports: Folder;
  /** Private. The system never clears it. */
  recovery: Folder;
  /** Private, and outside the phone's cloud backup. */
  safety: Folder;
  /** Shares a file in `exports`. */
  share(name: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}

/** In points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  sharePdf(name: string, html: string, paper: Paper): Promise<void>;
  /** Deletes the last PDF, which is kept until then because another app may still be reading it. */
  forget(): Promise<void>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by mode. */
  value: string;
  onChange(value: string): void;
}

export interface Device {
  tapFeedback(): void;
  hasScreenReader(): boolean;
  uses24Hours(): boolean;
  firstDayOfWeek(): 0 | 1;
  /** The phone's region, such as `US`. */
  country(): string | undefined;
  /** Themes what the system draws: the window, the keyboard and the pickers. */
  applyTheme(mode: Settings['themeMode'], background: string): void;
  hideSplash(): void;
}

/** Everything the app needs from a phone. An entry point hands it in. */
export interface Services {
  storage: KeyValueStorage;
  notifier: Notifier;
  files: Files;
  backupPlace: BackupPlace;
  printer: Printer;
  device: Device;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
