import { StyleSheet } from 'react-native';
import { useT } from '../../../i18n';
import { usePositions } from '../../../store/positions';
import { radius, space, useColors } from '../../../theme';
import AppText from '../../AppText';
import VolumeSeal from '../../downloads/VolumeSeal';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import { BAR_TEXT } from '../metrics';

export default function VolumeTile({ volume, isStored, isOpen, style, onPress }) {
  const t = useT();
  const colors = useColors();
  const page = usePositions((positions) => positions[volume.id]?.page);
  const place = page ? t('reader.page', { page }) : t('reader.unread');
  return (
    <Touchable
      testID={`switch-${volume.id}`}
      aria-label={`${t('book.volume', volume)}, ${isStored ? place : t('download.notDownloaded')}`}
      aria-current={isOpen}
      accessibilityState={{ selected: isOpen }}
      style={[styles.tile, isOpen && { borderColor: colors.accent }, style]}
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

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
});
