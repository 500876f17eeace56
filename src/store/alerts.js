import * as v from 'valibot';
import { create } from 'zustand';
import { AlertScheduler } from '../services/alertScheduler';
import { uses24HourClock } from '../services/clock';
import { placeLabel } from '../utils/location/place';
import { planAlerts } from '../utils/prayer/alertPlan';
import { soundingVoices } from '../utils/prayer/voices';
import { formatClock } from '../utils/time/format';
import { MINUTE_MS } from '../utils/time/units';
import { useLocation } from './location';
import { createPersistedStore } from './persistence/stores';
import { bundledVoices, playVoice, stopVoice } from './playback';
import { prayerInputsOf, usePrayerSettings } from './prayerSettings';
import { say } from './settings';
import { showToast } from './toast';

/** What the scheduler was last given, soonest first. */
export const useAlerts = createPersistedStore({
  key: 'alerts',
  schema: v.object({
    pending: v.array(v.object({ id: v.string(), at: v.number(), voiceId: v.nullable(v.string()) })),
  }),
  defaults: { pending: [] },
});

/** `permission` is null until it is known. `failed` says that the last rebuild did not finish. */
export const useAlertStatus = create(() => ({ permission: null, failed: false }));

function soundNameOf({ voiceId, isAlarm }) {
  const name = say(`prayer.voice.${voiceId ?? 'tone'}`);
  return isAlarm ? say('alerts.asAlarm', { name }) : name;
}

function withWords(alert, place, isLast) {
  const { name, at, minutesBefore } = alert;
  const title = say(minutesBefore ? 'alerts.reminder' : 'alerts.title', {
    name: say(`prayer.time.${name}`),
    time: formatClock(at + minutesBefore * MINUTE_MS, place.timezone, uses24HourClock()),
    count: minutesBefore,
  });
  const body = isLast ? say('alerts.last') : placeLabel(place);
  return { ...alert, title, body, soundName: soundNameOf(alert) };
}

function plannedAlerts() {
  const { place } = useLocation.getState();
  const settings = usePrayerSettings.getState();
  const inputs = prayerInputsOf(place, settings);
  if (!inputs) return [];
  const voices = soundingVoices(settings, bundledVoices());
  const gapMinutes = AlertScheduler.gapMinutes();
  const plan = planAlerts({ ...settings, inputs, voices, gapMinutes, now: Date.now() });
  return plan.map((alert) => withWords(alert, place, alert === plan.at(-1)));
}

async function rebuild() {
  const permission = await AlertScheduler.permissionStatus();
  useAlertStatus.setState({ permission });
  const alerts = permission === 'granted' ? plannedAlerts() : [];
  await (alerts.length > 0 ? AlertScheduler.schedule(alerts) : AlertScheduler.cancelAll());
  const pending = alerts.map(({ id, at, voiceId }) => ({ id, at, voiceId }));
  if (JSON.stringify(pending) !== JSON.stringify(useAlerts.getState().pending)) {
    useAlerts.setState({ pending });
  }
}

let latest = Promise.resolve();
let isQueued = false;

/** Rebuilds run one at a time, and all that are asked for meanwhile become one more. */
export function rebuildAlerts() {
  if (isQueued) return latest;
  isQueued = true;
  latest = latest
    .then(() => {
      isQueued = false;
      return rebuild();
    })
    .then(
      () => useAlertStatus.setState({ failed: false }),
      () => useAlertStatus.setState({ failed: true }),
    );
  return latest;
}

export async function askForAlerts() {
  // A prompt that fails leaves the permission as it was, which the rebuild then reports.
  await AlertScheduler.requestPermission(soundNameOf({})).catch(() => {});
  await rebuildAlerts();
}

export function openAlertSettings() {
  if (AlertScheduler.openSettings) AlertScheduler.openSettings();
  else showToast(say('alerts.allowInBrowser'));
}

/** Shows and sounds an alert that the system does not sound itself. */
export async function announceAlert({ title, voiceId }) {
  const isPlaying = voiceId !== null && (await playVoice(voiceId));
  showToast(title, isPlaying ? { label: say('alerts.stop'), onPress: stopVoice } : undefined);
}
