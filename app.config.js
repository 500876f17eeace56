export default {
  name: 'Islamic Prayer Library',
  slug: 'islamic-prayer-library',
  scheme: 'prayerlibrary',
  userInterfaceStyle: 'automatic',
  android: { allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
};
