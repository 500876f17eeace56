import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { radius, space, useColors } from '../../theme';
import { downloadBytes } from '../../utils/downloads/records';
import { isOwn } from '../../utils/library/ownPdfs';
import { sumOf } from '../../utils/numbers';
import { readsRightToLeft } from '../../utils/reader/direction';
import { joinFacts } from '../../utils/text/facts';
import { startsRightToLeft } from '../../utils/text/script';
import AppText from '../AppText';
import Card from '../Card';
import Ornament from '../Ornament';
import { languageName } from '../books/naming';
import { formatSize } from '../books/sizes';

/** A longer title would fill a phone's screen in display type. */
const DISPLAY_LETTERS = 40;

function factsOf(t, book) {
  if (isOwn(book)) {
    const direction = readsRightToLeft(book) ? 'rtl' : 'ltr';
    return { tags: [t('own.yours'), t(`own.direction.${direction}`)], extent: [t('own.private')] };
  }
  const tags = [
    t(`tradition.${book.tradition}`),
    t(`book.category.${book.category}`),
    languageName(t, book.language),
  ];
  const extent = [
    t('book.volumes', { count: book.volumes.length }),
    formatSize(t, sumOf(book.volumes, downloadBytes)),
  ];
  return { tags, extent };
}

/** A book's titles and author, framed like the title page of a printed edition. */
export default function TitlePage({ book }) {
  const t = useT();
  const colors = useColors();
  const { tags, extent } = factsOf(t, book);
  const isSecondTitle = book.titleArabic && !startsRightToLeft(book.title);
  return (
    <Card style={styles.card}>
      <View style={[styles.frame, { borderColor: colors.gold }]}>
        {book.titleArabic ? (
          <AppText
            script="arabic"
            size={30}
            tone="accent"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.arabic}
          >
            {book.titleArabic}
          </AppText>
        ) : null}
        <AppText
          variant={isSecondTitle || book.title.length > DISPLAY_LETTERS ? 'title' : 'display'}
          align="center"
        >
          {book.title}
        </AppText>
        <Ornament />
        {book.authorArabic ? (
          <AppText script="arabic" align="center">
            {book.authorArabic}
          </AppText>
        ) : null}
        {book.author ? <AppText align="center">{book.author}</AppText> : null}
        {book.died ? (
          <AppText variant="detail" tone="muted" align="center">
            {t('book.died', { year: book.died })}
          </AppText>
        ) : null}
        <View style={styles.tags}>
          {tags.map((tag, at) => (
            <View key={at} style={[styles.tag, { backgroundColor: colors.selected }]}>
              <AppText variant="detail" tone="accent">
                {tag}
              </AppText>
            </View>
          ))}
        </View>
        <AppText variant="detail" tone="muted" align="center">
          {joinFacts(extent)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  frame: { padding: space.lg, borderWidth: 1, borderRadius: radius.card - space.sm / 2 },
  arabic: { lineHeight: 54 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.md,
    marginBottom: space.sm,
  },
  tag: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
});
