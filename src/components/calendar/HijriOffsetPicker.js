import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { useHijriOffset } from '../../store/hijri';
import { space } from '../../theme';
import { OFFSETS } from '../../utils/hijri/adjust';
import { signed } from '../../utils/text/digits';
import AppText from '../AppText';
import ChipGroup from '../ChipGroup';

/** The offset's chips over a line that explains the choice. The caller gives it a title. */
export default function HijriOffsetPicker() {
  const t = useT();
  const chosen = useHijriOffset((state) => state.offsetDays);
  const options = [
    {
      value: null,
      label: t('calendar.offset.automatic'),
      testID: 'hijri-offset-auto',
      style: styles.automatic,
    },
    ...OFFSETS.map((days) => ({
      value: days,
      label: signed(days),
      testID: `hijri-offset-${days}`,
    })),
  ];
  const effect = chosen === null ? 'sighted' : ['earlier', 'table', 'later'][Math.sign(chosen) + 1];
  return (
    <View style={styles.picker}>
      <ChipGroup
        fill
        label={t('calendar.offset')}
        options={options}
        value={chosen}
        onChange={(offsetDays) => useHijriOffset.setState({ offsetDays })}
      />
      <AppText variant="detail" tone="muted">
        {t(`calendar.offset.${effect}`, { count: Math.abs(chosen) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  automatic: { width: '100%' },
});
