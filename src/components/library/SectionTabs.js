import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { space, TOUCH_TARGET, useColors } from '../../theme';
import { SECTIONS } from '../../utils/library/sections';
import AppText from '../AppText';
import Touchable from '../Touchable';

export default function SectionTabs({ current, onChange }) {
  const t = useT();
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, { borderColor: colors.border }]}
      contentContainerStyle={styles.tabs}
    >
      {SECTIONS.map((section) => (
        <Touchable
          key={section}
          testID={`section-${section}`}
          role="tab"
          aria-selected={section === current}
          onPress={() => onChange(section)}
          style={[styles.tab, { borderColor: section === current ? colors.accent : 'transparent' }]}
        >
          <AppText variant="label" tone={section === current ? 'accent' : 'muted'} align="center">
            {t(`library.section.${section}`)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: StyleSheet.hairlineWidth },
  tabs: { flexGrow: 1, paddingHorizontal: space.sm },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
  },
});
