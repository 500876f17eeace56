import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { soundFiles } from '../data/voices';

/** iOS throws on a date that has passed by the time that it reads the request. */
const LEAD_MS = 1000;
/** A channel's sound is fixed for good, so a changed recording needs a new version. */
const CHANNEL_VERSION = 1;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const channelOf = (voiceId) => `${voiceId ? `azan-${voiceId}` : 'tone'}-v${CHANNEL_VERSION}`;

/** `true` asks for the system's own tone. */
const soundOf = (voiceId) =>
  voiceId ? soundFiles(voiceId)[Platform.OS === 'ios' ? 'clip' : 'full'] : true;

async function createChannel(voiceId, name) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelOf(voiceId), {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    ...(voiceId && { sound: soundOf(voiceId) }),
  });
}

/** Android says 'denied' before it has asked, and `granted` while notifications are switched off. */
function statusOf({ status, granted, canAskAgain }) {
  if (status === 'granted') return status;
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Local notifications. An alert is `{ id, at, title, body, voiceId, soundName }`. */
export const AlertScheduler = {
  needsOpenApp: false,

  /** Makes `alerts` the pending list. An id that stays is replaced, so there is never a gap. */
  async schedule(alerts) {
    const ids = new Set(alerts.map(({ id }) => id));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!ids.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    const sounds = new Map(alerts.map(({ voiceId, soundName }) => [voiceId, soundName]));
    for (const [voiceId, name] of sounds) await createChannel(voiceId, name);
    for (const { id, at, title, body, voiceId } of alerts) {
      if (at < Date.now() + LEAD_MS) continue;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: soundOf(voiceId) },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: channelOf(voiceId),
        },
      });
    }
  },

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  /** 'granted', 'undetermined' while the app may still ask, or 'denied'. */
  permissionStatus: async () => statusOf(await Notifications.getPermissionsAsync()),

  /** Android shows its prompt only to an app with a channel, so the tone's is made first. */
  async requestPermission(toneName) {
    await createChannel(null, toneName);
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  /** The system sounds a phone's alerts, so the app is left none to sound. */
  watchDue: () => () => {},
};
