import { StyleSheet } from 'react-native';
import { useT } from '../../../i18n';
import { mayHaveLabels, openOverlay } from '../../../store/readerSession';
import { radius, space, TOUCH_TARGET, useColors } from '../../../theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import { BAR_TEXT } from '../metrics';
import { useCountsPrinted, useSession } from '../session';

/** Makes the page field count file pages or printed ones. A file with no printed numbers asks for one. */
export default function PageKindSwitch({ onSwitch }) {
  const t = useT();
  const colors = useColors();
  const session = useSession();
  const countsPrinted = useCountsPrinted();

  function toggle() {
    if (!mayHaveLabels(session.getState())) {
      openOverlay(session, 'numbering');
      return;
    }
    session.getState().visit.setState({ countsPrinted: !countsPrinted });
    onSwitch();
  }

  const tone = countsPrinted ? 'onAccent' : 'accent';
  return (
    <Touchable
      testID="printed-toggle"
      role="switch"
      aria-checked={countsPrinted}
      aria-label={t('reader.countPrinted')}
      style={[styles.kind, { backgroundColor: countsPrinted ? colors.accent : colors.selected }]}
      onPress={toggle}
    >
      <AppText variant="caption" tone={tone} style={styles.label} {...BAR_TEXT}>
        {t(countsPrinted ? 'reader.kind.printed' : 'reader.kind.file')}
      </AppText>
      <Icon name="swap-vertical" size={12} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  kind: {
    height: TOUCH_TARGET,
    maxWidth: '50%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingStart: space.sm,
    paddingEnd: space.xs,
    borderTopStartRadius: radius.pill,
    borderBottomStartRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
