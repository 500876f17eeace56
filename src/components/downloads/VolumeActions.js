import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { useTextWidth } from '../../theme/windowShape';
import { storedBytes } from '../../utils/downloads/records';
import Button from '../Button';
import useOpenReader from '../books/useOpenReader';
import { CancelButton } from './JobControls';
import DeleteButton from './DeleteButton';
import DownloadButton from './DownloadButton';

const OFFER_ICONS = {
  start: 'cloud-download-outline',
  update: 'cloud-download-outline',
  finish: 'cloud-download-outline',
  retry: 'refresh-outline',
};
const OFFLINE_WIDTH = 150;

export function ReadButton({ id, name, ...buttonProps }) {
  const t = useT();
  const openReader = useOpenReader();
  const action = t('download.read');
  return (
    <Button
      icon="book-outline"
      label={action}
      aria-label={t('download.named', { action, name })}
      onPress={() => openReader(id)}
      {...buttonProps}
    />
  );
}

/** A volume's buttons. `offer` is what Download would do: a key of `OFFER_ICONS`, or nothing. */
export default function VolumeActions({ id, name, entry, job, offer, testIdOf, onDownload }) {
  const t = useT();
  const maxWidth = useTextWidth(OFFLINE_WIDTH);
  const named = (action) => t('download.named', { action, name });
  return (
    <View style={styles.actions}>
      {offer ? (
        <DownloadButton
          testID={testIdOf('download')}
          kind="secondary"
          icon={OFFER_ICONS[offer]}
          label={t(`download.${offer}`)}
          aria-label={named(t(`download.${offer}`))}
          style={styles.button}
          offlineStyle={{ maxWidth }}
          onPress={onDownload}
        />
      ) : null}
      {job && offer ? <CancelButton testID={testIdOf('cancel')} id={id} name={name} /> : null}
      {entry ? (
        <>
          <ReadButton testID={testIdOf('read')} id={id} name={name} style={styles.button} />
          <DeleteButton
            testID={testIdOf('delete')}
            volumeIds={[id]}
            name={name}
            bytes={storedBytes([entry])}
          />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginStart: 'auto',
    gap: space.xs,
  },
  button: { paddingHorizontal: space.md },
});
