import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { scriptForUrdu } from '../utils/text/nastaliq';
import AppText from './AppText';
import EnglishText from './EnglishText';

const SCALE = { english: 0.6, urdu: 0.62 };
const SMALLEST_TRANSLATION = 14;

/** Arabic in `script` (arabic or quran) at `size`, over its translations. Any part may be absent. */
export default function Passage({ arabic, english, urdu, script, size }) {
  const sizeOf = (language) => Math.max(SMALLEST_TRANSLATION, Math.round(size * SCALE[language]));
  return (
    <View style={styles.passage}>
      {arabic ? (
        <AppText lang="ar" script={script} size={size} align="natural" style={styles.marked}>
          {arabic}
        </AppText>
      ) : null}
      {urdu ? (
        <AppText
          lang="ur"
          script={scriptForUrdu(urdu)}
          size={sizeOf('urdu')}
          align="natural"
          style={styles.marked}
        >
          {urdu}
        </AppText>
      ) : null}
      {english ? <EnglishText size={sizeOf('english')}>{english}</EnglishText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { gap: space.sm },
  // Android clips marks and strokes that overhang a text's box.
  marked: { paddingHorizontal: space.xs },
});
