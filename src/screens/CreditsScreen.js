import { Fragment } from 'react';
import AppText from '../components/AppText';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import { APP_CREDITS } from '../data/appCredits';
import { TEXT_CREDITS } from '../data/textCredits';
import { VOICES } from '../data/voices';
import { useT } from '../i18n';
import { useBooks } from '../store/books';

/** One credit for each source and licence that the catalog names. */
function bookCredits(books) {
  const credits = books
    .filter((book) => book.credit)
    .map(({ credit, licence }) => ({ title: credit, licence }));
  return [...new Map(credits.map((credit) => [JSON.stringify(credit), credit])).values()];
}

export default function CreditsScreen() {
  const t = useT();
  const books = useBooks();
  const groups = {
    books: bookCredits(books),
    texts: TEXT_CREDITS,
    voices: VOICES.map((voice) => ({ ...voice, title: t(`prayer.voice.${voice.id}`) })),
    app: APP_CREDITS,
  };
  return (
    <Screen title={t('credits.title')} readOnly>
      <AppText tone="muted">{t('credits.about')}</AppText>
      {Object.entries(groups)
        .filter(([, credits]) => credits.length > 0)
        .map(([group, credits]) => (
          <Fragment key={group}>
            <SectionTitle>{t(`credits.${group}`)}</SectionTitle>
            <Card flush>
              {credits.map(({ title, credit, licence, url }) => (
                <ListRow
                  key={title + licence}
                  title={title}
                  detail={[credit, licence, url].filter(Boolean).join('\n')}
                />
              ))}
            </Card>
          </Fragment>
        ))}
    </Screen>
  );
}
