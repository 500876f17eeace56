import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { column, space, useColors } from '../../theme';
import AppText from '../AppText';
import EnglishText from '../EnglishText';
import Passage from '../Passage';

/** One row of a dua: a passage with what its source says about it, or an instruction. */
function DuaLine({ line, script, size, showEnglish, showUrdu }) {
  const t = useT();
  const colors = useColors();

  if (line.instruction) {
    return (
      <View testID="dua-direction" style={[styles.line, { backgroundColor: colors.goldFill }]}>
        <AppText variant="detail" tone="goldText" align="natural">
          {(showUrdu && line.urdu) || line.english}
        </AppText>
      </View>
    );
  }

  const heading =
    (line.day && t('duas.day', { day: line.day })) ||
    (line.times > 1 && t('duas.times', { count: line.times }));
  const look = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View testID="dua-line" style={[styles.line, styles.ruled, look]}>
      {heading ? (
        <AppText variant="label" tone="goldText" align="center">
          {heading}
        </AppText>
      ) : null}
      <Passage
        script={script}
        size={size}
        arabic={line.arabic}
        english={showEnglish && line.english}
        urdu={showUrdu && line.urdu}
      />
      {line.reference ? <EnglishText variant="caption">{line.reference}</EnglishText> : null}
    </View>
  );
}

export default memo(DuaLine);

const styles = StyleSheet.create({
  line: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth },
});
