// Each screen's code runs when it is first opened, which keeps launch short.

export const TAB_ROUTES = {
  Home: { path: '', icon: 'home', load: () => require('./HomeOrOnboarding') },
  Library: { path: 'library', icon: 'library', load: () => require('../screens/LibraryScreen') },
  Bookmarks: {
    path: 'bookmarks',
    icon: 'bookmark',
    load: () => require('../screens/BookmarksScreen'),
  },
  Downloads: {
    path: 'downloads',
    icon: 'cloud-download',
    load: () => require('../screens/DownloadsScreen'),
  },
  Settings: {
    path: 'settings',
    icon: 'settings',
    load: () => require('../screens/SettingsScreen'),
  },
};

export const STACK_ROUTES = {
  Search: { path: 'search', load: () => require('../screens/SearchScreen') },
  BookDetail: { path: 'book/:bookId', load: () => require('../screens/BookDetailScreen') },
  Reader: {
    path: 'read/:volumeId',
    load: () => require('../screens/ReaderScreen'),
    // A swipe in the Reader turns the page.
    options: { gestureEnabled: false },
  },
  PrayerSettings: {
    path: 'prayer-settings',
    load: () => require('../screens/PrayerSettingsScreen'),
  },
  ManualLocation: { path: 'location', load: () => require('../screens/ManualLocationScreen') },
  Qibla: { path: 'qibla', load: () => require('../screens/QiblaScreen') },
  Quran: { path: 'quran', load: () => require('../screens/QuranScreen') },
  Surah: { path: 'quran/:surah', load: () => require('../screens/SurahScreen') },
  Duas: { path: 'duas', load: () => require('../screens/DuasScreen') },
  DuaReader: { path: 'duas/:duaId', load: () => require('../screens/DuaReaderScreen') },
  Tasbih: { path: 'tasbih', load: () => require('../screens/TasbihScreen') },
  Calendar: { path: 'calendar', load: () => require('../screens/CalendarScreen') },
  OccasionDetail: {
    path: 'calendar/:date',
    load: () => require('../screens/OccasionDetailScreen'),
  },
  Credits: { path: 'credits', load: () => require('../screens/CreditsScreen') },
};

const pathsOf = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

export const linking = {
  prefixes: ['prayerlibrary://'],
  config: {
    // A screen opened by a link has the tabs beneath it, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
  },
};
