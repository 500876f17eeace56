import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { choosePaper, usePaper } from '../../../store/readerPreferences';
import { radius, space, ThemeContext, TOUCH_TARGET, useColors } from '../../../theme';
import { PAPERS } from '../../../theme/papers';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import { paletteOn } from '../palette';

export default function PaperSwatches() {
  const t = useT();
  const colors = useColors();
  const chosen = usePaper();
  return (
    <View role="radiogroup" aria-label={t('reader.paper')} style={styles.row}>
      {Object.entries(PAPERS).map(([paper, { color }]) => {
        const isChosen = paper === chosen;
        const ring = isChosen
          ? { borderWidth: 2.5, borderColor: colors.accent }
          : { borderWidth: 1, borderColor: colors.control };
        const icon = paper === 'night' ? 'moon' : isChosen && 'checkmark';
        return (
          <Touchable
            key={paper}
            testID={`paper-${paper}`}
            role="radio"
            aria-checked={isChosen}
            style={styles.choice}
            onPress={() => choosePaper(paper)}
          >
            <View style={[styles.swatch, ring, { backgroundColor: color }]}>
              <ThemeContext value={paletteOn(paper)}>
                {icon ? <Icon name={icon} size={18} tone={isChosen ? 'accent' : 'muted'} /> : null}
              </ThemeContext>
            </View>
            <AppText variant="detail" tone={isChosen ? 'accent' : 'muted'} align="center">
              {t(`reader.paper.${paper}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  choice: { flex: 1, maxWidth: 96, alignItems: 'center', gap: space.xs },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
