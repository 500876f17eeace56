import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../i18n';
import { flushRecords, useStorageStatus } from '../store/persistence/records';
import { space } from '../theme';
import Banner from './Banner';

/** Clears the header, so that the way back stays in reach. */
const DROP = 56;

const dismiss = () => useStorageStatus.setState({ hasSetAside: false });

/** Floats over every screen while a save has failed or a record has been set aside. */
export default function StorageNotice() {
  const t = useT();
  const insets = useSafeAreaInsets();
  const saveFailed = useStorageStatus((state) => state.saveFailed);
  const hasSetAside = useStorageStatus((state) => state.hasSetAside);
  if (!saveFailed && !hasSetAside) return null;
  return (
    <Banner
      testID="storage-notice"
      danger={saveFailed}
      message={t(saveFailed ? 'storage.saveFailed' : 'storage.setAside')}
      action={
        saveFailed
          ? { label: t('common.retry'), onPress: flushRecords }
          : { label: t('common.close'), onPress: dismiss }
      }
      style={[styles.notice, { top: insets.top + DROP }]}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.25)',
  },
});
