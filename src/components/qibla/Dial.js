import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { turnBetween } from '../../utils/angles';
import { isFacing } from '../../utils/prayer/qibla';
import AppText from '../AppText';
import Icon from '../Icon';
import Rose from './Rose';

const MAX_SIZE = 380;

/** The rose turns against the `heading`, under a fixed mark for the way that the phone points. */
export default function Dial({ heading, bearing }) {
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

// A turned square reaches past the screen's edges, where it must not scroll.
const styles = StyleSheet.create({ dial: { alignItems: 'center', overflow: 'hidden' } });
