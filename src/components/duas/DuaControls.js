import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { FONT_SIZE, useDuaOptions } from '../../store/duas';
import { LANGUAGES } from '../../store/settings';
import { column, space, useColors } from '../../theme';
import Chip from '../Chip';
import Icon from '../Icon';
import Slider from '../Slider';

/** The translation toggles and the font slider. */
export default function DuaControls({ shown, fontSize, onToggle }) {
  const t = useT();
  const { border } = useColors();
  return (
    <View style={[styles.bar, { borderColor: border }]}>
      <View style={styles.controls}>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            role="checkbox"
            label={t(`texts.language.${language}`)}
            selected={shown[language]}
            onPress={() => onToggle(language)}
          />
        ))}
        <View style={styles.size}>
          <Icon name="text-outline" size={18} tone="muted" />
          <Slider
            {...FONT_SIZE}
            testID="dua-font-size"
            label={t('duas.fontSize')}
            value={fontSize}
            valueText={String(fontSize)}
            style={styles.slider}
            onChange={(size) => useDuaOptions.setState({ fontSize: size })}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  controls: {
    ...column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  size: { flex: 1, minWidth: 96, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  slider: { flex: 1 },
});
