import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { DUA_COLLECTIONS } from '../../data/textCredits';
import { useT } from '../../i18n';
import { useDuaOptions, useShownTranslations } from '../../store/duas';
import { column, space } from '../../theme';
import AppText from '../AppText';
import PassageList from '../PassageList';
import DuaControls from './DuaControls';
import DuaLine from './DuaLine';
import DuaOpening from './DuaOpening';

const keyOf = ({ key }) => key;

export default function DuaText({ dua }) {
  const t = useT();
  const shown = useShownTranslations(dua);
  const fontSize = useDuaOptions((state) => state.fontSize);
  const isQuran = dua.collection === 'quran';
  const lines = useMemo(
    () =>
      dua.lines
        .map((line, key) => ({ ...line, key: String(key) }))
        .filter((line) => shown.en || line.arabic || line.instruction),
    [dua, shown.en],
  );
  const credit = (
    <AppText variant="detail" tone="muted" align="center" style={styles.credit}>
      {isQuran
        ? t('duas.quranCredit')
        : t('duas.credit', { collection: DUA_COLLECTIONS[dua.collection].title })}
    </AppText>
  );
  return (
    <>
      <PassageList
        testID="dua-text"
        // Nothing in the text takes the focus, so a keyboard could not scroll it otherwise.
        tabIndex={0}
        data={lines}
        keyExtractor={keyOf}
        ListHeaderComponent={<DuaOpening dua={dua} shown={shown} />}
        ListFooterComponent={credit}
        renderItem={({ item }) => (
          <DuaLine
            line={item}
            script={isQuran ? 'quran' : 'arabic'}
            size={fontSize}
            showEnglish={shown.en}
            showUrdu={shown.ur}
          />
        )}
      />
      <DuaControls shown={shown} fontSize={fontSize} />
    </>
  );
}

const styles = StyleSheet.create({ credit: { ...column, padding: space.xl } });
