import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { jumpTo } from '../../../store/readerJumps';
import { closeOverlay } from '../../../store/readerSession';
import { useShelf } from '../../../store/shelf';
import { space } from '../../../theme';
import Dialog from '../../Dialog';
import { useReader, useSession, useWholeBook } from '../session';
import VolumeOffer from './VolumeOffer';
import VolumeTile from './VolumeTile';

const COLUMNS = 4;

const inRows = (items) =>
  Array.from({ length: Math.ceil(items.length / COLUMNS) }, (_, row) =>
    items.slice(row * COLUMNS, (row + 1) * COLUMNS),
  );

/** A downloaded volume opens where it was left. Any other offers its download under its row. */
export default function VolumeSwitcher() {
  const t = useT();
  const session = useSession();
  const shelf = useShelf();
  const openId = useReader((state) => state.stored.volume.id);
  const book = useWholeBook();
  const [wantedId, setWantedId] = useState(null);
  const close = () => closeOverlay(session);

  function choose(volumeId) {
    if (volumeId === openId) close();
    else if (shelf[volumeId]) jumpTo(session, { volumeId });
    else setWantedId(volumeId);
  }

  function renderRow(volumes) {
    const wanted = volumes.find(({ id }) => id === wantedId);
    return (
      <Fragment key={volumes[0].id}>
        <View style={styles.row}>
          {volumes.map((volume) => (
            <VolumeTile
              key={volume.id}
              volume={volume}
              isStored={Boolean(shelf[volume.id])}
              isOpen={volume.id === openId}
              style={styles.tile}
              onPress={() => choose(volume.id)}
            />
          ))}
        </View>
        {wanted ? <VolumeOffer book={book} volume={wanted} /> : null}
      </Fragment>
    );
  }

  return (
    <Dialog
      title={t('reader.volumes')}
      actions={[{ label: t('common.close'), kind: 'plain', onPress: close }]}
      onClose={close}
    >
      <View style={styles.grid}>{inRows(book.volumes).map(renderRow)}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.sm, marginHorizontal: -space.md },
  row: { flexDirection: 'row', justifyContent: 'center' },
  tile: { width: `${100 / COLUMNS}%` },
});
