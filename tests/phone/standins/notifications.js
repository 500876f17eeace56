// Follows expo-notifications: iOS throws on a past date and keeps the 64 soonest requests, an
// Android channel keeps its first sound, and a request with a known identifier replaces it.
import { Platform } from 'react-native';

const IOS_LIMIT = 64;

export const notificationDevice = {
  reset() {
    Object.assign(this, {
      permission: 'undetermined',
      /** What the user says to the prompt. */
      answer: 'granted',
      broken: false,
      requests: new Map(),
      channels: new Map(),
    });
  },
  /** The pending requests, soonest first, each with the `sound` that the system would play. */
  pending() {
    return [...this.requests.values()]
      .sort((a, b) => a.trigger.date - b.trigger.date)
      .slice(0, Platform.OS === 'ios' ? IOS_LIMIT : Infinity)
      .map((request) => ({
        ...request,
        sound:
          Platform.OS === 'ios'
            ? request.content.sound
            : this.channels.get(request.trigger.channelId).sound,
      }));
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export function setNotificationHandler(handler) {
  notificationDevice.handler = handler;
}

export async function getPermissionsAsync() {
  const status = notificationDevice.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export async function requestPermissionsAsync() {
  const { permission, channels, answer } = notificationDevice;
  const canPrompt = Platform.OS === 'ios' || channels.size > 0;
  if (permission === 'undetermined' && canPrompt) notificationDevice.permission = answer;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id, { sound = true, ...channel }) {
  const { channels } = notificationDevice;
  channels.set(id, { ...channel, sound: channels.get(id)?.sound ?? sound });
}

export async function scheduleNotificationAsync(request) {
  if (notificationDevice.broken) throw new Error('Failed to schedule the notification');
  if (Platform.OS === 'ios' && request.trigger.date <= Date.now()) {
    throw new Error('time interval must be greater than 0');
  }
  notificationDevice.requests.set(request.identifier, request);
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () => [
  ...notificationDevice.requests.values(),
];

export async function cancelScheduledNotificationAsync(identifier) {
  notificationDevice.requests.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationDevice.requests.clear();
}
