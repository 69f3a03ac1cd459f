import { createStore } from 'zustand';
import type { DateKey, Reminder, Status } from '../../src/types/model';
import type { Notifier, ReminderResponse } from '../../src/types/services';

interface Tray {
  pending: (Reminder & { text: string })[];
  delivered: { day: DateKey; text: string } | null;
  /** Set while the permission prompt is up. */
  answerPrompt: ((allowed: boolean) => void) | null;
  /** Undefined until the user has been asked. */
  allowed: boolean | undefined;
}

// A cookie, because the app's own storage owns all of localStorage.
const storedAnswer = /notifications=(true|false)/.exec(document.cookie)?.[1];

/** What a phone's notification system would hold. */
export const tray = createStore<Tray>(() => ({
  pending: [],
  delivered: null,
  answerPrompt: null,
  allowed: storedAnswer === undefined ? undefined : storedAnswer === 'true',
}));

const listeners = new Set<(response: ReminderResponse) => void>();

export function setAllowed(allowed: boolean | undefined) {
  document.cookie = `notifications=${allowed}; max-age=31536000; samesite=strict`;
  tray.setState({ allowed, answerPrompt: null });
}

export function fireNext() {
  const [next, ...pending] = tray.getState().pending;
  if (next) tray.setState({ pending, delivered: next });
}

export function respond(day: DateKey, status?: Status) {
  tray.setState({ delivered: null });
  listeners.forEach((listener) => listener({ day, status }));
}

const ask = () =>
  new Promise<boolean>((resolve) => {
    tray.setState({
      answerPrompt(allowed) {
        setAllowed(allowed);
        resolve(allowed);
      },
    });
  });

setInterval(() => {
  const [next] = tray.getState().pending;
  if (next && next.at <= new Date()) fireNext();
}, 1000);

export const notifier: Notifier = {
  // As on a phone, the prompt shows once; after that only the system settings can change the answer.
  requestPermission: async () => tray.getState().allowed ?? ask(),
  hasPermission: async () => tray.getState().allowed !== false,
  openSystemSettings: async () => void (await ask()),

  async schedule(reminder, text) {
    const others = tray.getState().pending.filter(({ day }) => day !== reminder.day);
    tray.setState({ pending: [...others, { ...reminder, text }].sort((a, b) => +a.at - +b.at) });
  },

  showNow: async (day, text) => tray.setState({ delivered: { day, text } }),
  pending: async () => tray.getState().pending,
  cancel: async (day) =>
    tray.setState(({ pending }) => ({ pending: pending.filter((other) => other.day !== day) })),

  async dismissDelivered(isAnswered) {
    const { delivered } = tray.getState();
    if (delivered && isAnswered(delivered.day)) tray.setState({ delivered: null });
  },

  onResponse: (listener) => void listeners.add(listener),
};
