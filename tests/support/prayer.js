import { byTimeName, PRAYER_NAMES } from '../../src/utils/prayer/names.js';

export const KARACHI = { name: 'Karachi', lat: 24.86, lon: 67, timezone: 'Asia/Karachi' };
export const LONDON = { name: 'London', lat: 51.5074, lon: -0.1278, timezone: 'Europe/London' };

/** The records of a user who has set a place and a method. */
export const prayerRecords = (place = KARACHI, settings) => ({
  location: { place: { source: 'manual', deviceZone: place.timezone, updatedAt: 0, ...place } },
  prayerSettings: {
    method: 'mwl',
    asrSchool: 'standard',
    offsets: byTimeName(() => 0),
    alertsOn: byTimeName((name) => PRAYER_NAMES.includes(name)),
    voiceId: null,
    fajrVoiceId: null,
    reminderMin: 0,
    ...settings,
  },
});
