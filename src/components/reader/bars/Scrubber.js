import { StyleSheet } from 'react-native';
import { useT } from '../../../i18n';
import { jumpTo } from '../../../store/reader/jumps';
import { scrubTo } from '../../../store/reader/session';
import { readsRightToLeft } from '../../../utils/reader/direction';
import Slider from '../../Slider';
import { useReader, useSession } from '../session';

/** Runs through the volume in its own direction. The page changes when the thumb is let go. */
export default function Scrubber() {
  const t = useT();
  const session = useSession();
  const rtl = useReader((state) => readsRightToLeft(state.stored.book));
  const page = useReader((state) => state.page);
  const pageCount = useReader((state) => state.pageCount);
  const shownPage = useReader((state) => state.scrubbedPage) ?? page;
  if (pageCount <= 1) return null;

  function release(target) {
    scrubTo(session, null);
    if (target !== page) jumpTo(session, { page: target });
  }

  return (
    <Slider
      testID="scrubber"
      label={t('reader.scrubber')}
      valueText={t('reader.pageOf', { page: shownPage, pageCount })}
      value={shownPage}
      min={1}
      max={pageCount}
      rtl={rtl}
      onChange={(target) => scrubTo(session, target)}
      onCommit={release}
      style={styles.scrubber}
    />
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1 },
});
