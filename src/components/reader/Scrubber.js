import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { jumpTo } from '../../store/readerJumps';
import { space } from '../../theme';
import { readsRightToLeft } from '../../utils/reader/direction';
import Slider from '../Slider';
import ScrubberPreview from './ScrubberPreview';
import { useReader, useSession } from './session';

/** Runs through the volume in its own direction. The page changes when the thumb is let go. */
export default function Scrubber() {
  const t = useT();
  const session = useSession();
  const rtl = useReader((state) => readsRightToLeft(state.stored.book));
  const page = useReader((state) => state.page);
  const pageCount = useReader((state) => state.pageCount);
  const [heldPage, setHeldPage] = useState(null);
  if (pageCount === 1) return null;

  function release(target) {
    setHeldPage(null);
    jumpTo(session, { page: target });
  }

  return (
    <View style={styles.scrubber}>
      {heldPage ? <ScrubberPreview page={heldPage} style={styles.preview} /> : null}
      <Slider
        testID="scrubber"
        label={t('reader.scrubber')}
        valueText={t('reader.pageOf', { page: heldPage ?? page, pageCount })}
        value={heldPage ?? page}
        min={1}
        max={pageCount}
        rtl={rtl}
        onChange={setHeldPage}
        onCommit={release}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1 },
  preview: { position: 'absolute', bottom: '100%', marginBottom: space.sm },
});
