import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { useBook } from '../../store/books';
import { jumpTo } from '../../store/readerJumps';
import { useShelf } from '../../store/shelf';
import { space } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import VolumeRow from '../downloads/VolumeRow';
import IconButton from '../IconButton';
import Floating from './Floating';
import { useReader, useSession } from './session';

/** Shown at the last page. It floats at the top, where it cannot cover the volume's last lines. */
export default function NextVolumeOffer() {
  const t = useT();
  const session = useSession();
  const { volume } = useReader((state) => state.stored);
  const isAtEnd = useReader((state) => state.hasShownPage && state.page === state.pageCount);
  const book = useBook(useReader((state) => state.stored.book.id));
  const next = book?.volumes.find(({ number }) => number > volume.number);
  const isNextStored = useShelf((shelf) => Boolean(next && shelf[next.id]));
  const [isDismissed, setDismissed] = useState(false);
  if (!isAtEnd || !next || isDismissed) return null;
  return (
    <Floating testID="next-volume">
      <View style={styles.heading}>
        <AppText variant="detail" tone="muted" style={styles.message}>
          {t('reader.endOfVolume', volume)}
        </AppText>
        {isNextStored ? (
          <Button
            testID="read-next"
            label={t('reader.readVolume', next)}
            style={styles.read}
            onPress={() => jumpTo(session, { volumeId: next.id })}
          />
        ) : null}
        <IconButton
          icon="close"
          size={18}
          tone="muted"
          label={t('common.close')}
          onPress={() => setDismissed(true)}
        />
      </View>
      {isNextStored ? null : <VolumeRow book={book} volume={next} />}
    </Floating>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingStart: space.lg },
  message: { flex: 1 },
  read: { flexShrink: 1, marginVertical: space.sm },
});
