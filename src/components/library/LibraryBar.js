import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { column, space, useColors } from '../../theme';
import { useWindowShape } from '../../theme/windowShape';
import AppText from '../AppText';
import FilterField from '../FilterField';
import SectionTabs from './SectionTabs';

/** The search field over the section tabs. In a low window they share one line with any `title`. */
export default function LibraryBar({ title, query, onQuery, section, onSection }) {
  const t = useT();
  const colors = useColors();
  const { isLow } = useWindowShape();
  return (
    <View style={[styles.edge, { borderColor: colors.border }]}>
      <View style={[column, isLow && styles.line]}>
        {title ? (
          <AppText role="heading" aria-level={1} variant="title" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
        ) : null}
        <FilterField
          testID="library-search"
          label={t('library.search')}
          query={query}
          onQuery={onQuery}
          style={isLow ? styles.searchBeside : styles.search}
        />
        <SectionTabs current={section} onChange={onSection} style={isLow && styles.tabsBeside} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderBottomWidth: StyleSheet.hairlineWidth },
  search: { marginHorizontal: space.lg, marginTop: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  searchBeside: { flex: 1, marginVertical: space.xs },
  tabsBeside: { flexBasis: 336, maxWidth: '56%', alignSelf: 'stretch' },
});
