import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { isRealDate } from '../core/dates';
import { isStatus } from '../core/entries';
import { isObject, parseJson } from '../core/json';
import type { Reminder } from '../types/model';
import type { Notifier } from '../types/services';

export const BUTTON_TASK = 'reminder-button';

/** Android's task gets the data as text. */
export function reminderOf({ content }: Notifications.NotificationRequest): Reminder | undefined {
  const data = content.data ?? ('dataString' in content && parseJson(String(content.dataString)));
  return isObject(data) && isRealDate(data.day)
    ? { day: data.day, at: new Date(Number(data.at ?? 0)) }
    : undefined;
}

/** Must run as the bundle loads, since a button can start the app without any screen. */
export const listenForResponses: Notifier['onResponse'] = (listener) => {
  const isAndroid = Platform.OS === 'android';
  let last: { tap: string; from: string; done: Promise<void> } | undefined;

  /** One tap can arrive by two ways. A second by the same way is a second tap. */
  function report(
    from: 'launch' | 'event' | 'task',
    { notification, actionIdentifier }: Notifications.NotificationResponse,
  ) {
    Notifications.clearLastNotificationResponse();
    const day = reminderOf(notification.request)?.day;
    const status = isStatus(actionIdentifier) ? actionIdentifier : undefined;
    const staysClosed = isAndroid && status !== undefined;
    if (!day) return undefined;
    const tap = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
    if (last?.tap !== tap || last.from === from) {
      last = {
        tap,
        from,
        done: listener({
          day,
          status,
          inBackground: staysClosed && AppState.currentState !== 'active',
        }),
      };
    }
    return last.done;
  }

  if (isAndroid) {
    defineTask<Notifications.NotificationTaskPayload>(BUTTON_TASK, async ({ data }) => {
      if ('actionIdentifier' in data) await report('task', data);
    });
  }
  Notifications.addNotificationResponseReceivedListener((response) => report('event', response));
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) void report('launch', launchedBy);
};
