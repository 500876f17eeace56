import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { dismissRefusals, useAdding } from '../../store/ownPdfs';
import { space } from '../../theme';
import { MAX_OWN_BYTES } from '../../utils/library/ownPdfs';
import AppText from '../AppText';
import Banner from '../Banner';
import { formatSize, shortageMessage } from '../books/sizes';
import Dialog from '../Dialog';
import Loading from '../Loading';

/** Opens a copy out of sight, in the engine that will have to show it. */
function Trial({ path, finish }) {
  // Required here, so that the PDF library stays out of the launch.
  const { default: PdfView } = require('../pdf/PdfView');
  return (
    <View aria-hidden style={styles.trial}>
      <PdfView
        localPath={path}
        mode="paged"
        paper="white"
        onLoad={({ pageCount }) => finish(pageCount > 0 ? { pageCount } : { failure: 'damaged' })}
        onError={(failure) => finish({ failure })}
      />
    </View>
  );
}

function Refusal({ name, cause, ...shortage }) {
  const t = useT();
  const message =
    cause === 'noSpace'
      ? shortageMessage(t, shortage)
      : t(`own.refusal.${cause}`, { size: formatSize(t, MAX_OWN_BYTES) });
  return (
    <View style={styles.refusal}>
      {name ? <AppText variant="label">{name}</AppText> : null}
      <Banner danger testID="add-pdf-refusal" message={message} />
    </View>
  );
}

/** One dialog for both, as iOS shows only one at a time: the file in hand, then the refusals. */
function Report() {
  const t = useT();
  const { progress, refusals } = useAdding();
  if (progress) {
    const { name, number, count, stop } = progress;
    return (
      <Dialog
        title={t('own.adding', { number, count })}
        message={name}
        actions={[{ testID: 'add-pdf-stop', label: t('own.stop'), kind: 'plain', onPress: stop }]}
        // A stray tap beside the dialog must not throw away a long copy.
        onClose={() => {}}
      >
        <Loading />
      </Dialog>
    );
  }
  if (refusals.length === 0) return null;
  return (
    <Dialog
      title={t('own.refused', { count: refusals.length })}
      actions={[{ testID: 'add-pdf-close', label: t('common.close'), onPress: dismissRefusals }]}
      onClose={dismissRefusals}
    >
      {refusals.map((refusal, at) => (
        <Refusal key={at} {...refusal} />
      ))}
    </Dialog>
  );
}

/** Mounted once, outside the screens: Android unloads a PDF whose screen is covered. */
export default function AddingPdfs() {
  const trial = useAdding((adding) => adding.trial);
  return (
    <>
      {trial ? <Trial key={trial.path} {...trial} /> : null}
      <Report />
    </>
  );
}

const styles = StyleSheet.create({
  // A view with no size loads nothing.
  trial: { position: 'absolute', width: 64, height: 64, opacity: 0, pointerEvents: 'none' },
  refusal: { gap: space.xs },
});
