import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DUA_COLLECTIONS } from '../../data/textCredits';
import { useLanguage, useT } from '../../i18n';
import { saveDuaLine, useDuaOptions, useDuaPlaces, useDuaTranslations } from '../../store/duas';
import { column, space } from '../../theme';
import AppText from '../AppText';
import Banner from '../Banner';
import Ornament from '../Ornament';
import PassageList from '../PassageList';
import DuaControls from './DuaControls';
import DuaLine from './DuaLine';

const isEnglishOnly = (line) => !line.arabic && !line.instruction;

/** The source, and what it lacks of the translations shown. */
function Opening({ dua, shown }) {
  const t = useT();
  const language = useLanguage();
  return (
    <View style={styles.opening}>
      <AppText testID="dua-source" variant="detail" tone="muted" align="center">
        {t('duas.source', { source: dua.source[language] })}
      </AppText>
      <Ornament />
      {shown.ur && dua.urdu !== 'full' ? <Banner message={t(`duas.urdu.${dua.urdu}`)} /> : null}
      {dua.lacksDay ? <Banner message={t('duas.lacksDay', { day: dua.lacksDay })} /> : null}
      {shown.en && dua.lines.some(isEnglishOnly) ? (
        <Banner message={t('duas.englishFollows')} />
      ) : null}
    </View>
  );
}

/** A dua, opened where it was left, or from its start if it was read to the end. */
export default function DuaText({ dua }) {
  const t = useT();
  const [shown, toggle] = useDuaTranslations(dua);
  const fontSize = useDuaOptions((state) => state.fontSize);
  const [firstRow] = useState(() => useDuaPlaces.getState()[dua.id]?.line ?? 0);
  const isQuran = dua.collection === 'quran';
  const rows = useMemo(
    () => [...dua.lines.keys()].filter((row) => shown.en || !isEnglishOnly(dua.lines[row])),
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
        rows={rows}
        firstRow={firstRow}
        look={`${fontSize} ${shown.en} ${shown.ur}`}
        onRead={({ first, last }) => saveDuaLine(dua.id, last === rows.at(-1) ? 0 : first)}
        ListHeaderComponent={<Opening dua={dua} shown={shown} />}
        ListFooterComponent={credit}
        renderItem={({ item }) => (
          <DuaLine
            line={dua.lines[item]}
            script={isQuran ? 'quran' : 'arabic'}
            size={fontSize}
            showEnglish={shown.en}
            showUrdu={shown.ur}
          />
        )}
      />
      <DuaControls shown={shown} fontSize={fontSize} onToggle={toggle} />
    </>
  );
}

const styles = StyleSheet.create({
  opening: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
  credit: { ...column, padding: space.xl },
});
