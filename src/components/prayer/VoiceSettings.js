import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { bundledVoices, playVoice, stopVoice, usePlayback } from '../../store/playback';
import { showToast } from '../../store/toast';
import { space, TOUCH_TARGET } from '../../theme';
import { soundingVoices, TONE, voicesFor } from '../../utils/prayer/voices';
import { joinFacts } from '../../utils/text/facts';
import Banner from '../Banner';
import ChoiceCard from '../ChoiceCard';
import Hint from '../Hint';
import IconButton from '../IconButton';
import SectionTitle from '../SectionTitle';

const FIELDS = { other: 'voiceId', fajr: 'fajrVoiceId' };

/** Chooses among `voices` and the ordinary tone, which a null `value` stands for. */
function VoicePicker({ slot, voices, value, onChange }) {
  const t = useT();
  const playingId = usePlayback((state) => state.playing?.voiceId);
  const label = t(`prayer.voices.${slot}`);

  async function preview(id) {
    if (id === playingId) stopVoice();
    else if (!(await playVoice(id))) showToast(t('prayer.preview.failed'));
  }

  return (
    <>
      <SectionTitle>{label}</SectionTitle>
      <View role="radiogroup" aria-label={label} style={styles.list}>
        {voices.map(({ id, tradition }) => (
          <View key={id} style={styles.row}>
            <ChoiceCard
              testID={`voice-${slot}-${id}`}
              title={t(`prayer.voice.${id}`)}
              detail={joinFacts([t(`tradition.${tradition}`), t(`prayer.voice.${id}.credit`)])}
              selected={id === value}
              onPress={() => onChange(id)}
              style={styles.choice}
            />
            <IconButton
              testID={`preview-${slot}-${id}`}
              icon={id === playingId ? 'stop-circle' : 'play-circle-outline'}
              size={30}
              tone="accent"
              label={t(id === playingId ? 'prayer.preview.stop' : 'prayer.preview', {
                name: t(`prayer.voice.${id}`),
              })}
              onPress={() => preview(id)}
            />
          </View>
        ))}
        <ChoiceCard
          testID={`voice-${slot}-tone`}
          title={t('prayer.voice.tone')}
          selected={value === null}
          onPress={() => onChange(TONE)}
          style={styles.tone}
        />
      </View>
    </>
  );
}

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

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  choice: { flex: 1 },
  tone: { marginEnd: TOUCH_TARGET + space.xs },
});
