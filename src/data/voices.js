/** The azan recordings. A `fajrOnly` one was made at Fajr, whose azan has a line of its own. */
export const VOICES = [
  {
    id: 'aaqib',
    tradition: 'sunni',
    credit: 'Aaqib Azeez, from Wikimedia Commons, re-encoded by zorino96/sallaty',
    licence: 'CC BY-SA 4.0',
  },
  {
    id: 'malmo',
    tradition: 'sunni',
    fajrOnly: true,
    credit:
      'Islamic Center Malmö, from Wikimedia Commons, re-encoded by MenuCloud-Berlin/salati-tv-build',
    licence: 'CC BY 3.0',
  },
  {
    id: 'sharif',
    tradition: 'shia',
    credit: 'Sharif, from PrayTimes.org, as shipped in saeedjassani/ShiaCompanion',
    licence: 'No licence of its own; the app that ships it is MIT',
  },
];

/** A voice's files. Android wants names in lower case that differ before the extension. */
export const soundFiles = (id) => ({ full: `azan_${id}.mp3`, clip: `azan_${id}_clip.wav` });
