import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { stopSearch, useSearch } from '../../store/search';
import { space, TOUCH_TARGET } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import ProgressBar from '../ProgressBar';

export default function SearchStatus({ onRestart }) {
  const t = useT();
  const status = useSearch((state) => state.status);
  const fraction = useSearch((state) => state.fraction);
  const count = useSearch((state) => state.results.length);
  const action = {
    searching: { label: t('search.stop'), onPress: stopSearch },
    stopped: { label: t('search.restart'), onPress: onRestart },
  }[status];
  return (
    <View testID={`search-${status}`} style={styles.status}>
      <View style={styles.progress}>
        <AppText role="status" variant="detail" tone="muted">
          {t(`search.${status}`, { count })}
        </AppText>
        {status === 'searching' ? (
          <ProgressBar fraction={fraction} label={t('search.searching')} />
        ) : null}
      </View>
      {action ? <Button kind="plain" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
  },
  progress: { flex: 1, gap: space.xs },
});
