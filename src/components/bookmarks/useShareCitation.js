import { useState } from 'react';
import { useLanguage, useT } from '../../i18n';
import { shareText } from '../../services/sharing';
import { showToast } from '../../store/toast';
import AppText from '../AppText';
import Dialog from '../Dialog';
import { authorOf, titleOf } from '../books/naming';

function citationOf(t, language, { book, volume, page, label }) {
  return [
    authorOf(book, language),
    titleOf(book, language),
    book.edition,
    t('bookmarks.citation.volume', { number: volume.number }),
    label
      ? t('bookmarks.citation.page', { page: label })
      : t('bookmarks.citation.filePage', { page }),
  ]
    .filter(Boolean)
    .join(t('bookmarks.citation.separator'));
}

/**
 * Gives `share({ book, volume, page, label })`, and a `dialog` to render, which shows the citation
 * when the device can neither share nor copy it.
 */
export default function useShareCitation() {
  const t = useT();
  const language = useLanguage();
  const [unshared, setUnshared] = useState(null);
  const close = () => setUnshared(null);

  async function share(place) {
    const citation = citationOf(t, language, place);
    try {
      if ((await shareText(citation)) === 'copied') showToast(t('bookmarks.citation.copied'));
    } catch {
      setUnshared(citation);
    }
  }

  const dialog = unshared && (
    <Dialog
      title={t('bookmarks.citation.share')}
      message={t('bookmarks.citation.manual')}
      actions={[{ label: t('common.close'), onPress: close }]}
      onClose={close}
    >
      <AppText selectable align="center">
        {unshared}
      </AppText>
    </Dialog>
  );
  return { share, dialog };
}
