import { useT } from '../../../i18n';
import useShareCitation from '../../bookmarks/useShareCitation';
import IconButton from '../../IconButton';
import { useSession } from '../session';

export default function CitationButton() {
  const t = useT();
  const session = useSession();
  const { share, dialog } = useShareCitation();

  function sharePage() {
    const { stored, page, label } = session.getState();
    share({ book: stored.book, volume: stored.volume, page, label });
  }

  return (
    <>
      <IconButton
        testID="share-citation"
        icon="share-outline"
        label={t('bookmarks.citation.share')}
        onPress={sharePage}
      />
      {dialog}
    </>
  );
}
