import { StyleSheet } from 'react-native';
import { useT } from '../../../i18n';
import { space } from '../../../theme';
import { chapterAt, labelAt } from '../../../utils/reader/place';
import AppText from '../../AppText';
import ChapterTitle from '../ChapterTitle';
import Floating from '../Floating';
import { useReader } from '../session';

export default function ScrubberPreview() {
  const t = useT();
  const page = useReader((state) => state.scrubbedPage);
  const label = useReader((state) => labelAt(state.labels, page));
  const chapter = useReader((state) => chapterAt(state.contents, page));
  return (
    <Floating testID="scrubber-preview" style={styles.preview}>
      {chapter ? <ChapterTitle title={chapter.title} align="center" numberOfLines={2} /> : null}
      <AppText variant="label" tone="accent" align="center">
        {t(label ? 'reader.pageAndPrinted' : 'reader.page', { page, label })}
      </AppText>
    </Floating>
  );
}

const styles = StyleSheet.create({ preview: { padding: space.md, pointerEvents: 'none' } });
