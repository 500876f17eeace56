import bookmarks from './bookmarks.js';
import calendar from './calendar.js';
import common from './common.js';
import downloads from './downloads.js';
import duas from './duas.js';
import find from './find.js';
import library from './library.js';
import prayer from './prayer.js';
import qibla from './qibla.js';
import quote from './quote.js';
import quran from './quran.js';
import reader from './reader.js';
import scans from './scans.js';
import search from './search.js';
import settings from './settings.js';
import tasbih from './tasbih.js';

export default {
  ...bookmarks,
  ...calendar,
  ...common,
  ...downloads,
  ...duas,
  ...find,
  ...library,
  ...prayer,
  ...qibla,
  ...quote,
  ...quran,
  ...reader,
  ...scans,
  ...search,
  ...settings,
  ...tasbih,
};
