import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { useNetwork } from '../../store/network';
import { space, TOUCH_TARGET, useColors } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Pressable from '../Pressable';

/** A `Button` that starts downloads. With no network it is disabled, and says why. */
export default function DownloadButton({ offlineStyle, ...buttonProps }) {
  const t = useT();
  const colors = useColors();
  const online = useNetwork((state) => state.online);
  if (online) return <Button {...buttonProps} />;
  // A disabled `Button` is dimmed, which would make the reason hard to read.
  return (
    <Pressable
      disabled
      role="button"
      testID={buttonProps.testID}
      style={[styles.offline, { borderColor: colors.control }, offlineStyle]}
    >
      <AppText variant="detail" tone="muted" align="center">
        {t('download.offline')}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  offline: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: TOUCH_TARGET / 2,
  },
});
