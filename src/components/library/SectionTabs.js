import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { space, useColors } from '../../theme';
import { SECTIONS } from '../../utils/library/sections';
import Tab from '../Tab';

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
        <Tab
          key={section}
          testID={`section-${section}`}
          label={t(`library.section.${section}`)}
          selected={section === current}
          onPress={() => onChange(section)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: StyleSheet.hairlineWidth },
  tabs: { flexGrow: 1, paddingHorizontal: space.sm },
});
