/** The settings of a user who has finished onboarding. */
export const settingsRecord = (changes) => ({
  theme: 'system',
  uiLang: 'en',
  translationLang: 'en',
  onboardingDone: true,
  onlineCitySearchAccepted: false,
  ...changes,
});
