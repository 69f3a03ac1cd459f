// Stands in for expo-notifications and expo-task-manager, and rejects or drops what they do.
import { Platform } from 'react-native';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const android = Platform.OS === 'android';
let handler;

export const system = {
  reset() {
    Object.assign(system, {
      // Android 13 says "denied" before it has asked.
      status: android ? 'denied' : 'undetermined',
      userAllows: true,
      channels: new Map(),
      categories: new Map(),
      pending: new Map(),
      tray: [],
      listeners: new Set(),
      lastResponse: null,
      definedTasks: new Map(),
      registeredTasks: new Set(),
    });
  },
  /** Shows the reminder that is due first. */
  deliver() {
    const [request] = [...system.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);
    system.pending.delete(request.identifier);
    system.tray.push({ request, date: Date.now() });
  },

  /** The app's process ends. */
  closeApp() {
    system.listeners.clear();
    system.definedTasks.clear();
  },

  /** Android's task gets a button's response raw, and the listeners get it too. */
  async tap(actionIdentifier) {
    const [notification] = system.tray;
    const { data, ...content } = notification.request.content;
    const button = system.categories
      .get(content.categoryIdentifier)
      .find(({ identifier }) => identifier === actionIdentifier);
    const response = (system.lastResponse = { actionIdentifier, notification });
    system.listeners.forEach((listener) => listener(response));
    if (!android || button?.options.opensAppToForeground !== false) return;
    const request = {
      ...notification.request,
      content: { ...content, dataString: JSON.stringify(data) },
    };
    for (const name of system.registeredTasks)
      await system.definedTasks.get(name)?.({
        data: { actionIdentifier, notification: { ...notification, request } },
      });
  },
};

export const setNotificationHandler = (given) => void (handler = given);
export const setNotificationChannelAsync = async (id, channel) => system.channels.set(id, channel);
export const getNotificationChannelAsync = async (id) => system.channels.get(id) ?? null;
export const getPermissionsAsync = async () => ({ status: system.status });
export const getAllScheduledNotificationsAsync = async () => [...system.pending.values()];
export const cancelScheduledNotificationAsync = async (id) => void system.pending.delete(id);
export const defineTask = (name, task) => void system.definedTasks.set(name, task);
export const getPresentedNotificationsAsync = async () => system.tray;
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);

export async function setNotificationCategoryAsync(id, actions) {
  if (/[:-]/.test(id) || actions.length === 0) throw new Error('Invalid category');
  system.categories.set(id, actions);
}

export async function requestPermissionsAsync() {
  const prompts = !android || system.channels.size > 0;
  if (prompts) system.status = system.userAllows ? 'granted' : 'denied';
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const { trigger } = request;
  if (trigger !== null && !('type' in trigger || 'channelId' in trigger))
    throw new TypeError('Invalid trigger');
  if (android && !system.channels.has(trigger?.channelId)) throw new Error('No such channel');
  if (trigger?.type === 'date') {
    if (!android && trigger.date <= new Date()) throw new Error('The date has passed');
    system.pending.set(request.identifier, request);
  } else if ((await handler?.handleNotification())?.shouldShowList) {
    system.tray.push({ request, date: Date.now() });
  }
}

export async function dismissNotificationAsync(identifier) {
  system.tray = system.tray.filter(({ request }) => request.identifier !== identifier);
}

export function addNotificationResponseReceivedListener(listener) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}

export async function registerTaskAsync(name) {
  if (!system.definedTasks.has(name)) throw new Error('The task is not defined');
  system.registeredTasks.add(name);
}
