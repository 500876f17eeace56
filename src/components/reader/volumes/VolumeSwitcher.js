import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { usePositions } from '../../../store/positions';
import { jumpTo } from '../../../store/reader/jumps';
import { closeOverlay } from '../../../store/reader/session';
import { useShelf } from '../../../store/shelf';
import { radius, space, useColors } from '../../../theme';
import AppText from '../../AppText';
import usePlaceName from '../../books/usePlaceName';
import Dialog from '../../Dialog';
import VolumeSeal from '../../downloads/VolumeSeal';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import { BAR_TEXT } from '../look';
import { useReader, useSession, useWholeBook } from '../session';
import VolumeOffer from './VolumeOffer';

function VolumeTile({ volume, isStored, isOpen, onPress }) {
  const t = useT();
  const colors = useColors();
  const nameOf = usePlaceName('short');
  const saved = usePositions((positions) => positions[volume.id]);
  const place = saved ? nameOf(saved) : t('reader.unread');
  return (
    <Touchable
      testID={`switch-${volume.id}`}
      aria-label={`${t('book.volume', volume)}, ${isStored ? place : t('download.notDownloaded')}`}
      aria-current={isOpen}
      accessibilityState={{ selected: isOpen }}
      style={[styles.tile, isOpen && { borderColor: colors.accent }]}
      onPress={onPress}
    >
      <VolumeSeal number={volume.number} stored={isStored} />
      {isStored ? (
        <AppText variant="caption" tone={isOpen ? 'accent' : 'muted'} align="center" {...BAR_TEXT}>
          {place}
        </AppText>
      ) : (
        <Icon name="cloud-download-outline" size={15} tone="muted" />
      )}
    </Touchable>
  );
}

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
  tile: {
    width: `${100 / COLUMNS}%`,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  grid: { gap: space.sm, marginHorizontal: -space.md },
  row: { flexDirection: 'row', justifyContent: 'center' },
});
