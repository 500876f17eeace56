import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { soundFiles } from '../data/voices';

/** iOS throws on a date that has passed by the time that it reads the request. */
const LEAD_MS = 1000;
/** A channel's sound is fixed for good, so a changed recording needs a new version. */
const CHANNEL_VERSION = 1;

const ANDROID_12 = 31;
/** Before Android 12, a dozing phone puts off an app's alarm until nine minutes after its last. */
const DOZE_GAP_MINUTES = 10;

const SHOW_AND_SOUND = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** After a force stop, Android has dropped the alarms and the library still lists them. */
let isListTrusted = false;

const channelOf = ({ voiceId, isAlarm }) =>
  `${voiceId ? `azan-${voiceId}` : 'tone'}${isAlarm ? '-alarm' : ''}-v${CHANNEL_VERSION}`;

/** `true` asks for the system's own tone. */
const soundOf = (voiceId) =>
  voiceId ? soundFiles(voiceId)[Platform.OS === 'ios' ? 'clip' : 'full'] : true;

async function createChannel({ voiceId, isAlarm, soundName }) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelOf({ voiceId, isAlarm }), {
    name: soundName,
    importance: Notifications.AndroidImportance.HIGH,
    ...(voiceId && { sound: soundOf(voiceId) }),
    ...(isAlarm && { audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM } }),
  });
}

/** All that decides a request. It is kept in the request, since iOS does not give the date back. */
const stampOf = (alert) => JSON.stringify([alert.at, alert.title, alert.body, channelOf(alert)]);

const requestOf = (alert) => ({
  identifier: alert.id,
  content: {
    title: alert.title,
    body: alert.body,
    sound: soundOf(alert.voiceId),
    interruptionLevel: alert.isAlarm ? 'timeSensitive' : 'active',
    // The patched library reads `isAlarm`, and gives the notification Android's alarm category.
    data: { stamp: stampOf(alert), isAlarm: alert.isAlarm },
  },
  trigger: {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: alert.at,
    channelId: channelOf(alert),
  },
});

/** Android says 'denied' before it has asked, and `granted` while notifications are switched off. */
function statusOf({ status, granted, canAskAgain }) {
  if (status === 'granted') return status;
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Local notifications. An alert is `{ id, at, title, body, voiceId, isAlarm, soundName }`. */
export const AlertScheduler = {
  needsOpenApp: false,

  /** How far apart alerts must be for each to sound on time. */
  gapMinutes: () =>
    Platform.OS === 'android' && Platform.Version < ANDROID_12 ? DOZE_GAP_MINUTES : 1,

  /** Makes `alerts` the pending list. A changed alert is replaced, so there is never a gap. */
  async schedule(alerts) {
    const listed = await Notifications.getAllScheduledNotificationsAsync();
    const held = new Map(
      listed.map(({ identifier, content }) => [identifier, content.data?.stamp]),
    );
    const ids = new Set(alerts.map(({ id }) => id));
    for (const id of held.keys()) {
      if (!ids.has(id)) await Notifications.cancelScheduledNotificationAsync(id);
    }
    const changed = alerts.filter(
      (alert) => !isListTrusted || held.get(alert.id) !== stampOf(alert),
    );
    const channels = new Map(changed.map((alert) => [channelOf(alert), alert]));
    for (const alert of channels.values()) await createChannel(alert);
    for (const alert of changed) {
      if (alert.at < Date.now() + LEAD_MS) continue;
      await Notifications.scheduleNotificationAsync(requestOf(alert));
    }
    isListTrusted = true;
  },

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  /** 'granted', 'undetermined' while the app may still ask, or 'denied'. */
  permissionStatus: async () => statusOf(await Notifications.getPermissionsAsync()),

  /** Android shows its prompt only to an app with a channel, so the tone's is made first. */
  async requestPermission(toneName) {
    await createChannel({ soundName: toneName });
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  /** Call it at launch. The system sounds a phone's alerts, so the app is left none to sound. */
  watchDue() {
    isListTrusted = Platform.OS === 'ios';
    Notifications.setNotificationHandler({ handleNotification: async () => SHOW_AND_SOUND });
    return () => Notifications.setNotificationHandler(null);
  },
};
