import { MINUTE_MS } from '../utils/time/units';

/** Timers stop while a computer sleeps, so the clock is read again this often. */
const LONGEST_WAIT_MS = MINUTE_MS;
/** An alert that was slept through for longer than this is dropped. */
const GRACE_MS = 2 * MINUTE_MS;
const TONE = { hertz: 880, seconds: 0.6 };

let pending = [];
let timer;
let onDue;

function playTone() {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context, { frequency: TONE.hertz });
  const volume = new GainNode(context, { gain: 0.3 });
  volume.gain.exponentialRampToValueAtTime(0.001, TONE.seconds);
  oscillator.connect(volume).connect(context.destination);
  oscillator.onended = () => context.close();
  oscillator.start();
  oscillator.stop(TONE.seconds);
}

function ring(alert) {
  // Of several tabs, the one that takes the lock rings.
  navigator.locks?.request(`alert-${alert.id}`, { ifAvailable: true }, async (lock) => {
    if (!lock) return;
    onDue?.(alert);
    if (!alert.voiceId) playTone();
    try {
      new Notification(alert.title, { body: alert.body, tag: alert.id, silent: true });
    } catch {
      // Phone browsers refuse this outside a service worker. The app shows the alert itself.
    }
    await new Promise((release) => setTimeout(release, GRACE_MS));
  });
}

function ringDue() {
  clearTimeout(timer);
  const now = Date.now();
  pending.filter(({ at }) => at <= now && at > now - GRACE_MS).forEach(ring);
  pending = pending.filter(({ at }) => at > now);
  if (pending[0]) timer = setTimeout(ringDue, Math.min(pending[0].at - now, LONGEST_WAIT_MS));
}

export const AlertScheduler = {
  needsOpenApp: true,

  gapMinutes: () => 1,

  async schedule(alerts) {
    // A throttled timer may not have rung an alert that has just come due.
    ringDue();
    pending = alerts;
    ringDue();
  },

  async cancelAll() {
    pending = [];
    clearTimeout(timer);
  },

  /** A browser without notifications can still sound the azan. */
  async permissionStatus() {
    const permission = window.Notification?.permission ?? 'granted';
    return permission === 'default' ? 'undetermined' : permission;
  },

  async requestPermission() {
    await window.Notification?.requestPermission();
  },

  /** A page cannot open the browser's settings. */
  openSettings: null,

  watchDue(listener) {
    onDue = listener;
    return () => (onDue = null);
  },
};
