import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../../i18n';
import { copyText } from '../../../services/clipboard';
import { shareText } from '../../../services/sharing';
import { quoteBlock, quotedMarks, quoteRange, toggleQuoteMark } from '../../../store/reader/quote';
import { closeOverlay } from '../../../store/reader/session';
import { showToast } from '../../../store/toast';
import { radius, space, useColors } from '../../../theme';
import { citationOf } from '../../../utils/quote/citation';
import { openingOf } from '../../../utils/quote/passage';
import AppText from '../../AppText';
import Banner from '../../Banner';
import BookWords from '../../books/BookWords';
import { authorOf, titleOf } from '../../books/naming';
import usePlaceName from '../../books/usePlaceName';
import ChipGroup from '../../ChipGroup';
import Dialog from '../../Dialog';
import Touchable from '../../Touchable';
import { useReader, useSession, useShownView, useWholeBook } from '../session';
import WordPicker from './WordPicker';

/** More than the lines of a preview can show. */
const PREVIEW_LENGTH = 900;

const isSameRange = (one, other) => one.from === other.from && one.to === other.to;

function PagePassages({ page, passages }) {
  const t = useT();
  const backgroundColor = useColors().background;
  const session = useSession();
  const language = useReader((state) => state.stored.book.language);
  const hint = useShownView() === 'text' ? 'quote.chooseOrHold' : 'quote.choose';
  if (passages.length === 0) return null;
  return (
    <>
      <AppText variant="detail" tone="muted" align="center">
        {t(hint)}
      </AppText>
      {passages.map(({ block, text }) => (
        <Touchable
          key={block}
          testID="page-passage"
          style={[styles.words, { backgroundColor }]}
          onPress={() => quoteBlock(session, { page, block })}
        >
          <BookWords language={language} numberOfLines={2}>
            {openingOf(text, PREVIEW_LENGTH)}
          </BookWords>
        </Touchable>
      ))}
    </>
  );
}

/** The quoted words, under the choice of how many they are. */
function Preview({ passage, range, onPick }) {
  const t = useT();
  const backgroundColor = useColors().background;
  const session = useSession();
  const language = useReader((state) => state.stored.book.language);
  const scopes = isSameRange(passage.whole, passage.paragraph) ? ['whole'] : ['whole', 'paragraph'];
  return (
    <>
      <ChipGroup
        fill
        label={t('quote.scope')}
        options={[...scopes, 'some'].map((value) => ({
          value,
          label: t(`quote.scope.${value}`),
          testID: `quote-${value}`,
        }))}
        value={scopes.find((scope) => isSameRange(passage[scope], range)) ?? 'some'}
        onChange={(scope) => (scope === 'some' ? onPick() : quoteRange(session, passage[scope]))}
      />
      <View style={[styles.words, { backgroundColor }]}>
        <BookWords testID="quote-words" language={language} numberOfLines={5}>
          {openingOf(passage.text.slice(range.from, range.to), PREVIEW_LENGTH)}
        </BookWords>
      </View>
    </>
  );
}

function useCitation(locator) {
  const t = useT();
  const language = useLanguage();
  const book = useWholeBook();
  const volume = useReader((state) => state.stored.volume);
  const names = { author: authorOf(book, language), title: titleOf(book, language) };
  return citationOf(t, { book, volume, names }, locator);
}

/**
 * Offers a page's passages, quotes one, or narrows that to some of its words. It is one dialog
 * throughout, and stays open under a share sheet: iOS cannot close one under another's animation.
 */
export default function QuoteDialog() {
  const t = useT();
  const nameOf = usePlaceName();
  const session = useSession();
  const language = useReader((state) => state.stored.book.language);
  const { page, passages, passage, range, locator } = useReader((state) => state.quote);
  const isMarked = useReader((state) => Boolean(passage) && quotedMarks(state).length > 0);
  const citation = useCitation(locator);
  const [hasFailed, setFailed] = useState(false);
  /** While words are being picked: the range to pick `within`, and the one `picked` so far. */
  const [picking, setPicking] = useState(null);
  const text = passage ? `${passage.text.slice(range.from, range.to)}\n\n${citation}` : citation;
  const close = () => closeOverlay(session);

  function startPicking() {
    const { whole, paragraph } = passage;
    const isInParagraph = range.from >= paragraph.from && range.to <= paragraph.to;
    const isLongEntry = !isSameRange(passage.range, whole);
    const within = isInParagraph && isLongEntry ? paragraph : whole;
    setPicking({ within });
  }

  async function endPicking(picked) {
    if (picked) await quoteRange(session, picked);
    setPicking(null);
  }

  if (picking) {
    const { within, picked } = picking;
    const cancel = () => endPicking();
    const done = { testID: 'quote-done', disabled: !picked, onPress: () => endPicking(picked) };
    return (
      <Dialog
        title={t('quote.scope.some')}
        message={t('quote.pickHint')}
        actions={[
          { label: t('common.cancel'), kind: 'plain', onPress: cancel },
          { label: t('quote.useWords'), ...done },
        ]}
        onClose={cancel}
      >
        <WordPicker
          text={passage.text}
          language={language}
          within={within}
          picked={picked}
          onPick={(next) => setPicking({ within, picked: next })}
        />
      </Dialog>
    );
  }

  async function send(deliver) {
    try {
      if ((await deliver(text)) === 'shared') return;
      close();
      showToast(t(passage ? 'quote.copied' : 'quote.citationCopied'));
    } catch {
      setFailed(true);
    }
  }

  const sending = (name, deliver) => ({
    testID: `quote-${name}`,
    label: t(passage ? `quote.${name}` : `quote.${name}Citation`),
    icon: passage && `${name}-outline`,
    kind: passage && name === 'copy' ? 'primary' : 'secondary',
    onPress: () => send(deliver),
  });
  const marking = {
    testID: 'quote-mark',
    label: t(isMarked ? 'quote.unmark' : 'quote.mark'),
    icon: isMarked ? 'bookmark' : 'bookmark-outline',
    kind: 'secondary',
    onPress: () => toggleQuoteMark(session),
  };
  return (
    <Dialog
      title={passage ? t('quote.title') : nameOf({ page, label: locator.pages?.[0] })}
      actions={[
        sending('copy', copyText),
        sending('share', shareText),
        ...(passage ? [marking] : []),
        { testID: 'quote-close', label: t('common.close'), kind: 'plain', onPress: close },
      ]}
      onClose={close}
    >
      {hasFailed ? <Banner danger message={t('quote.manual')} /> : null}
      {!hasFailed && passage ? <Preview {...{ passage, range }} onPick={startPicking} /> : null}
      {!hasFailed && passages ? <PagePassages {...{ page, passages }} /> : null}
      <AppText
        testID="citation"
        variant="detail"
        tone="muted"
        align="natural"
        selectable={hasFailed}
      >
        {hasFailed ? text : citation}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  words: { borderRadius: radius.card, paddingHorizontal: space.md, paddingVertical: space.sm },
});
