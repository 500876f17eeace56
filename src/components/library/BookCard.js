import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { useCatalog } from '../../store/catalog';
import { useShelf } from '../../store/shelf';
import { radius, space, useColors } from '../../theme';
import { updateOf } from '../../utils/downloads/records';
import { isOwn } from '../../utils/library/ownPdfs';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import Card from '../Card';
import { authorOf } from '../books/naming';
import Icon from '../Icon';

const STORED = { icon: 'checkmark-circle', tone: 'accent', fill: 'selected' };
const BADGES = {
  whole: { ...STORED, key: 'download.done' },
  part: { ...STORED, key: 'library.partlyDownloaded' },
  own: { ...STORED, icon: 'person-circle', key: 'own.yours' },
  update: {
    icon: 'arrow-up-circle',
    tone: 'goldText',
    fill: 'goldFill',
    key: 'download.updateAvailable',
  },
};

function BookCard({ book, onOpen }) {
  const t = useT();
  const colors = useColors();
  const author = authorOf(book, useLanguage());
  const byline = joinFacts([author, book.died && t('book.died', { year: book.died })]);
  const total = book.volumes.length;
  const stored = useShelf((shelf) => book.volumes.filter(({ id }) => shelf[id]).length);
  const listings = useCatalog((catalog) => catalog.listings);
  const hasUpdate = useShelf((shelf) =>
    book.volumes.some(({ id }) => updateOf(shelf[id], listings)),
  );
  const extent = stored === total ? 'whole' : 'part';
  const badge = BADGES[isOwn(book) ? 'own' : hasUpdate ? 'update' : extent];
  const facts = isOwn(book)
    ? [t('book.pages', { count: book.volumes[0].pageCount })]
    : [
        t(`tradition.${book.tradition}`),
        t(`book.category.${book.category}`),
        t('book.volumes', { count: total }),
      ];
  return (
    <Card testID={`book-${book.id}`} onPress={() => onOpen(book.id)} style={styles.card}>
      <View style={styles.line}>
        <AppText variant="row" style={styles.shrink}>
          {book.title}
        </AppText>
        {book.titleArabic ? (
          <AppText variant="row" script="arabic" tone="accent" align="end" style={styles.arabic}>
            {book.titleArabic}
          </AppText>
        ) : null}
      </View>
      {byline ? <AppText variant="detail">{byline}</AppText> : null}
      <View style={styles.line}>
        <AppText variant="detail" tone="muted" style={styles.shrink}>
          {joinFacts(facts)}
        </AppText>
        {stored > 0 ? (
          <View style={[styles.badge, { backgroundColor: colors[badge.fill] }]}>
            <Icon name={badge.icon} size={14} tone={badge.tone} />
            <AppText variant="caption" tone={badge.tone}>
              {t(badge.key, { stored, total })}
            </AppText>
          </View>
        ) : null}
      </View>
    </Card>
  );
}

export default memo(BookCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrink: { flexShrink: 1 },
  arabic: { flexGrow: 1, flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
