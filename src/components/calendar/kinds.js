/** The icon and theme colour of each kind of occasion. */
export const KINDS = {
  eid: { icon: 'sparkles-outline', tone: 'goldText' },
  wiladat: { icon: 'flower-outline', tone: 'accent' },
  shahadat: { icon: 'flag-outline', tone: 'danger' },
  month: { icon: 'moon-outline', tone: 'goldText' },
  other: { icon: 'star-outline', tone: 'goldText' },
};
