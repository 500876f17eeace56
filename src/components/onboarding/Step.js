import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Ornament from '../Ornament';
import Panes from '../Panes';
import Rosette from '../Rosette';

const EMBLEM = 132;
/** In a lower window, at the usual text size, the ornaments would push the step's choices out of view. */
const ROOMY_HEIGHT = 700;

export function useIsRoomy() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= ROOMY_HEIGHT;
}

/** A step's title and reason, then its choices. An `icon` is set in a rosette, where there is room. */
export default function Step({ icon, title, message, children }) {
  const isRoomy = useIsRoomy();
  const hasEmblem = icon && isRoomy;
  const intro = (
    <View style={[styles.intro, !icon && styles.bare]}>
      {hasEmblem ? (
        <View style={styles.emblem}>
          <Rosette size={EMBLEM} style={styles.rosette} />
          <Icon name={icon} size={30} tone="accent" />
        </View>
      ) : null}
      <AppText role="heading" variant="display" align="center" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText tone="muted" align="center">
        {message}
      </AppText>
      {isRoomy ? <Ornament /> : null}
    </View>
  );
  return children ? <Panes first={intro}>{children}</Panes> : intro;
}

const styles = StyleSheet.create({
  intro: { gap: space.sm },
  bare: { paddingTop: space.md },
  emblem: {
    width: EMBLEM,
    height: EMBLEM,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: space.md,
  },
  rosette: { position: 'absolute' },
});
