import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space, TOUCH_TARGET, useColors } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import { BAR_TEXT } from './metrics';
import { useReader, useVisit } from './session';

const TABS = ['contents', 'bookmarks', 'search'];

export default function DrawerTabs() {
  const t = useT();
  const colors = useColors();
  const visit = useReader((state) => state.visit);
  const shownTab = useVisit((state) => state.drawerTab);
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.border }]}>
      {TABS.map((tab) => (
        <Touchable
          key={tab}
          testID={`drawer-${tab}`}
          role="tab"
          aria-selected={tab === shownTab}
          style={[styles.tab, { borderColor: tab === shownTab ? colors.accent : 'transparent' }]}
          onPress={() => visit.setState({ drawerTab: tab })}
        >
          <AppText
            variant="label"
            tone={tab === shownTab ? 'accent' : 'muted'}
            align="center"
            {...BAR_TEXT}
          >
            {t(`reader.tab.${tab}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET + space.xs,
    justifyContent: 'center',
    borderBottomWidth: 2,
  },
});
