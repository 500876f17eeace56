import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { useTextWidth } from '../../theme/windowShape';
import { SECTIONS } from '../../utils/library/sections';
import Tab from '../Tab';

export default function SectionTabs({ current, onChange, style }) {
  const t = useT();
  const paddingHorizontal = useTextWidth(space.xs);
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, style]}
      contentContainerStyle={styles.tabs}
    >
      {SECTIONS.map((section) => (
        <Tab
          key={section}
          testID={`section-${section}`}
          label={t(`library.section.${section}`)}
          selected={section === current}
          style={{ paddingHorizontal }}
          onPress={() => onChange(section)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1 },
});
