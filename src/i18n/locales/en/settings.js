export default {
  'credits.about':
    'The books, the Quran, the duas and their translations come unchanged from the sources below. The app’s own code is under the MIT licence. Its Urdu interface is model-translated.',
  'credits.app': 'Fonts, data and software',
  'credits.books': 'Books',
  'credits.texts': 'Quran, duas and calendar',
  'credits.title': 'Credits and licences',
  'credits.voices': 'Azan voices',
  'settings.about': 'About',
  'settings.clear': 'Clear data',
  'settings.clearFailed': 'Some data could not be removed. Try again.',
  'settings.clearMessage':
    'This removes your downloaded books, the PDFs that you added (which cannot be downloaded again), bookmarks and notes, reading positions, favorites, tasbih counters, location, settings and pending alerts. It cannot be undone.',
  'settings.clearTitle': 'Clear all data?',
  'settings.cleared': 'All data was cleared',
  'settings.data': 'Books and data',
  'settings.exportFirst': 'Export bookmarks first',
  'settings.notSet': 'Not set',
  'settings.prayer': 'Prayer times',
  'settings.privacy': 'Private by design',
  'settings.privacyDetail':
    'No accounts, ads or analytics. Your coordinates never leave this device.',
  'settings.theme': 'Theme',
  'settings.translationLang': 'Translation language',
  'settings.uiLang': 'App language',
};
