import { StyleSheet } from 'react-native';
import { useT } from '../../../i18n';
import { space } from '../../../theme';
import AppText from '../../AppText';
import Floating from '../Floating';
import useNextVolume from './useNextVolume';
import VolumeOffer from './VolumeOffer';

export default function NextVolumeOffer() {
  const t = useT();
  const next = useNextVolume();
  if (!next) return null;
  return (
    <Floating testID="next-volume" style={styles.offer}>
      <AppText variant="detail" tone="muted" align="center">
        {t('reader.endOfVolume')}
      </AppText>
      <VolumeOffer {...next} />
    </Floating>
  );
}

const styles = StyleSheet.create({ offer: { flexShrink: 0, gap: space.sm, padding: space.sm } });
