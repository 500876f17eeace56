import { joinFacts } from '../text/facts.js';
import { partsOf } from '../time/civilDate.js';

// In each of these, `t` is the interface's lookup function.

const monthName = (t, month) => t(`calendar.hijriMonth.${month}`);

/** Such as "1 Ramadan 1448 AH". */
export function formatHijriDate(t, hijriDate) {
  if (!hijriDate) return t('calendar.noHijriDate');
  const { year, month, day } = hijriDate;
  return t('calendar.hijriDate', { day, month: monthName(t, month), year });
}

export const formatHijriMonth = (t, { year, month }) =>
  t('calendar.hijriMonthOfYear', { month: monthName(t, month), year });

/** Such as "17 Rabi al-Awwal · Shia tradition". */
export function formatOccasionDate(t, { hijriMonth, hijriDay, account }) {
  const date = `${hijriDay} ${monthName(t, hijriMonth)}`;
  return joinFacts([date, account && t(`calendar.account.${account}`)]);
}

/** Such as "February – March 2027". */
export function formatCivilMonths(t, firstDate, lastDate) {
  const [first, last] = [firstDate, lastDate].map(partsOf);
  const name = ({ month }) => t(`date.month.${month}`);
  const end = `${name(last)} ${last.year}`;
  if (first.month === last.month) return end;
  return `${name(first)}${first.year === last.year ? '' : ` ${first.year}`} – ${end}`;
}
