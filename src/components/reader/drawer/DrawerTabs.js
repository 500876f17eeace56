import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { space, TOUCH_TARGET, useColors } from '../../../theme';
import Tab from '../../Tab';
import { BAR_TEXT } from '../metrics';
import { useReader, useVisit } from '../session';

const TABS = ['contents', 'bookmarks', 'search'];

export default function DrawerTabs() {
  const t = useT();
  const colors = useColors();
  const visit = useReader((state) => state.visit);
  const shownTab = useVisit((state) => state.drawerTab);
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.border }]}>
      {TABS.map((tab) => (
        <Tab
          key={tab}
          testID={`drawer-${tab}`}
          label={t(`reader.tab.${tab}`)}
          selected={tab === shownTab}
          textProps={BAR_TEXT}
          style={styles.tab}
          onPress={() => visit.setState({ drawerTab: tab })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tab: { flexShrink: 1, minHeight: TOUCH_TARGET + space.xs, paddingHorizontal: 0 },
});
