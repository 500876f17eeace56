import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import EmptyState from '../EmptyState';
import Hint from '../Hint';
import Loading from '../Loading';
import Calibration from './Calibration';
import Dial from './Dial';
import { useCompass } from './useCompass';

/** The live dial around `children`, the figures, which stand alone on a device with no compass. */
export default function Compass({ place, bearing, children }) {
  const t = useT();
  const { status, heading, accuracy } = useCompass(place);
  return (
    <>
      {status === 'absent' ? null : (
        <View style={styles.stage}>
          {status === 'sensing' ? <Dial heading={heading} bearing={bearing} /> : <Loading />}
        </View>
      )}
      {children}
      {status === 'absent' ? (
        <EmptyState icon="compass-outline" message={t('qibla.noCompass')} />
      ) : null}
      {status === 'sensing' ? (
        <>
          <Calibration accuracy={accuracy} />
          <Hint align="center">{t('qibla.hint')}</Hint>
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.lg },
});
