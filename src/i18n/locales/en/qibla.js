export default {
  'qibla.accuracy.high': 'Accuracy: high',
  'qibla.accuracy.low': 'Accuracy: low',
  'qibla.accuracy.medium': 'Accuracy: medium',
  'qibla.atKaaba':
    'Your location is at the Sacred Mosque, too near for a compass. Face the Kaaba itself.',
  'qibla.bearing': 'from true north',
  'qibla.calibrate': 'Calibrate',
  'qibla.calibration': 'Calibrate the compass',
  'qibla.calibration.how':
    'Step away from metal and magnets, then move the phone in a figure of eight a few times.',
  'qibla.centre.rough':
    'This is the direction from the centre of {name}. So near Makkah it differs across the city: use your location for your own.',
  'qibla.centre.tooNear':
    'The centre of {name} is too near the Kaaba to give your direction. Use your location instead.',
  'qibla.distance': 'to Makkah',
  'qibla.facing': 'Facing the qibla',
  'qibla.hint': 'Hold the phone flat, away from metal and magnets.',
  'qibla.needsPlace': 'Set your location to find the qibla',
  'qibla.noCompass':
    'This device has no compass. Face true north, then turn clockwise by the angle above.',
  'qibla.title': 'Qibla',
  'qibla.turnLeft': 'Turn left',
  'qibla.turnRight': 'Turn right',
  'qibla.unchecked': '{age}. If you have travelled since, update your location below.',
};
