import { bookmarksRecord, unlistedVolume } from './bookmarks.js';
import { prayerRecords } from './prayer.js';
import { settingsRecord } from './records.js';

const MARKS = [1, 2, 3].map((page) => ({ page, note: 'To reread' }));

/** A user with things to remove. */
export const busyUser = () => ({
  settings: settingsRecord(),
  ...prayerRecords(),
  'bookmarks/gone-1': bookmarksRecord(unlistedVolume('gone'), MARKS),
  'favorites/kumayl': { createdAt: 1 },
  'favorites/quran-guidance': { createdAt: 2 },
});

/** What lies over a screen: its link, and the names of the buttons that open it. */
export const OVERLAYS = [
  ['/settings', /^Clear data/],
  ['/tasbih', /^Edit counter/],
  ['/tasbih', /^Delete counter/],
  ['/bookmarks', /^Remove the bookmark/],
  ['/bookmarks', /^Edit the note/],
  ['/downloads', /^Delete/],
  ['/read/set-1', /^Contents/],
  ['/read/set-1', /^Quote or cite/],
];
