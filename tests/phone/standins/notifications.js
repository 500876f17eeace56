// Follows expo-notifications: iOS throws on a past date and keeps the 64 soonest requests, an
// Android channel keeps all but its name, and a request with a known identifier replaces it.
// Android lists stored requests, whether or not the system still holds their alarms.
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
      /** The identifiers of the requests whose alarms a force stop has dropped. */
      dropped: new Set(),
      /** The identifier of each request that was written or cancelled, in order. */
      writes: [],
    });
  },
  forceStop() {
    if (Platform.OS === 'android') this.dropped = new Set(this.requests.keys());
  },
  /** The pending requests, soonest first, with their `sound` and whether it would wake a sleeper. */
  pending() {
    return [...this.requests.values()]
      .filter(({ identifier }) => !this.dropped.has(identifier))
      .sort((a, b) => a.trigger.date - b.trigger.date)
      .slice(0, Platform.OS === 'ios' ? IOS_LIMIT : Infinity)
      .map((request) => ({
        ...request,
        sound:
          Platform.OS === 'ios'
            ? request.content.sound
            : this.channels.get(request.trigger.channelId).sound,
        wakes:
          Platform.OS === 'ios'
            ? request.content.interruptionLevel === 'timeSensitive'
            : request.content.data.isAlarm &&
              this.channels.get(request.trigger.channelId).audioAttributes?.usage ===
                AndroidAudioUsage.ALARM,
      }));
  },
};

export const AndroidAudioUsage = { ALARM: 4 };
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

export async function setNotificationChannelAsync(id, { name, sound = true, ...channel }) {
  const { channels } = notificationDevice;
  channels.set(id, { ...(channels.get(id) ?? { ...channel, sound }), name });
}

export async function scheduleNotificationAsync(request) {
  if (notificationDevice.broken) throw new Error('Failed to schedule the notification');
  if (Platform.OS === 'ios' && request.trigger.date <= Date.now()) {
    throw new Error('time interval must be greater than 0');
  }
  notificationDevice.requests.set(request.identifier, request);
  notificationDevice.dropped.delete(request.identifier);
  notificationDevice.writes.push(request.identifier);
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () =>
  [...notificationDevice.requests.values()].map(({ identifier, content }) => ({
    identifier,
    content,
  }));

export async function cancelScheduledNotificationAsync(identifier) {
  notificationDevice.requests.delete(identifier);
  notificationDevice.writes.push(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationDevice.requests.clear();
}
