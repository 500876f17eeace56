export const clockDevice = {
  reset() {
    Object.assign(this, { timeZone: 'UTC', uses24hourClock: true });
  },
};

export const getCalendars = () => [
  { timeZone: clockDevice.timeZone, uses24hourClock: clockDevice.uses24hourClock },
];
