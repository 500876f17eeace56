import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { column, space } from '../../theme';
import AppText from '../AppText';
import Banner from '../Banner';
import Ornament from '../Ornament';

/** The source, and what it lacks of the translations shown. */
export default function DuaOpening({ dua, shown }) {
  const t = useT();
  const language = useLanguage();
  const englishFollows = dua.lines.some((line) => !line.arabic && !line.instruction);
  return (
    <View style={styles.opening}>
      <AppText testID="dua-source" variant="detail" tone="muted" align="center">
        {t('duas.source', { source: dua.source[language] })}
      </AppText>
      <Ornament />
      {shown.ur && dua.urdu !== 'full' ? <Banner message={t(`duas.urdu.${dua.urdu}`)} /> : null}
      {dua.lacksDay ? <Banner message={t('duas.lacksDay', { day: dua.lacksDay })} /> : null}
      {shown.en && englishFollows ? <Banner message={t('duas.englishFollows')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  opening: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
});
