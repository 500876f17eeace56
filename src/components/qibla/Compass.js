import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { turnBetween } from '../../utils/angles';
import { isFacing } from '../../utils/prayer/qibla';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import Hint from '../Hint';
import Icon from '../Icon';
import Loading from '../Loading';
import Calibration from './Calibration';
import Rose from './Rose';
import { useCompass } from './useCompass';

const MAX_SIZE = 380;

/** The rose turns against the `heading`, under a fixed mark for the way that the phone points. */
function Dial({ heading, bearing }) {
  const t = useT();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width - 2 * space.xl, height * 0.55);
  const facing = isFacing(heading, bearing);
  const turn = turnBetween(heading, bearing) > 0 ? 'qibla.turnRight' : 'qibla.turnLeft';
  return (
    <View testID="qibla-dial" style={styles.dial}>
      <AppText
        testID="qibla-guide"
        aria-live="polite"
        variant="title"
        tone={facing ? 'accent' : 'text'}
        align="center"
      >
        {t(facing ? 'qibla.facing' : turn)}
      </AppText>
      <Icon name="caret-down" size={26} tone={facing ? 'accent' : 'muted'} />
      <View
        aria-hidden
        style={{ width: size, height: size, transform: [{ rotate: `${-heading}deg` }] }}
      >
        <Rose bearing={bearing} isFacing={facing} />
      </View>
    </View>
  );
}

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
  // A turned square reaches past the screen's edges, where it must not scroll.
  dial: { alignItems: 'center', overflow: 'hidden' },
  stage: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.lg },
});
