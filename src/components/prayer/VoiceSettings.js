import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useT } from '../../i18n';
import { bundledVoices, stopVoice } from '../../store/playback';
import { soundingVoices, voicesFor } from '../../utils/prayer/voices';
import Banner from '../Banner';
import Hint from '../Hint';
import VoicePicker from './VoicePicker';

const FIELDS = { other: 'voiceId', fajr: 'fajrVoiceId' };

export default function VoiceSettings({ settings, onChange }) {
  const t = useT();
  const voices = bundledVoices();
  const sounding = soundingVoices(settings, voices);

  useEffect(() => stopVoice, []);

  if (voices.length === 0) return <Banner message={t('prayer.voices.missing')} />;
  return (
    <>
      {Object.entries(FIELDS).map(([slot, field]) => (
        <VoicePicker
          key={slot}
          slot={slot}
          voices={voicesFor(slot, voices)}
          value={sounding[slot]}
          onChange={(id) => onChange({ [field]: id })}
        />
      ))}
      {Platform.OS === 'ios' ? <Hint>{t('prayer.voices.clip')}</Hint> : null}
    </>
  );
}
