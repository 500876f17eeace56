import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import AppText from '../../AppText';
import { BAR_TEXT } from '../metrics';
import { useReader } from '../session';

export default function PageIndicator() {
  const t = useT();
  const page = useReader((state) => state.page);
  const pageCount = useReader((state) => state.pageCount);
  const label = useReader((state) => state.label);
  return (
    <View testID="page-indicator" style={styles.indicator}>
      <AppText variant="label" style={styles.figures} {...BAR_TEXT}>
        {`${page} / ${pageCount}`}
      </AppText>
      {label ? (
        <AppText variant="caption" tone="muted" style={styles.figures} {...BAR_TEXT}>
          {` ${t('reader.printed', { label })}`}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { minWidth: 76 },
  figures: { fontVariant: ['tabular-nums'] },
});
