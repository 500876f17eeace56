/** Such as "1 Ramadan 1448 AH". `t` is the interface's lookup function. */
export function formatHijriDate(t, hijriDate) {
  if (!hijriDate) return t('calendar.noHijriDate');
  const { year, month, day } = hijriDate;
  return t('calendar.hijriDate', { day, month: t(`calendar.hijriMonth.${month}`), year });
}
