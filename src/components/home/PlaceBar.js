import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space, TOUCH_TARGET } from '../../theme';
import { placeLabel } from '../../utils/location/place';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

export default function PlaceBar({ place }) {
  const t = useT();
  const navigation = useNavigation();
  const name = place ? placeLabel(place) : t('location.set');
  return (
    <View style={styles.bar}>
      <Touchable
        testID="place"
        aria-label={place ? t('home.changePlace', { name }) : name}
        style={styles.place}
        onPress={() => navigation.navigate('ManualLocation')}
      >
        <Icon name="location-outline" size={20} tone="accent" />
        <AppText variant="title" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
      <IconButton
        testID="prayer-settings"
        icon="options-outline"
        label={t('prayer.settings')}
        onPress={() => navigation.navigate('PrayerSettings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -space.md,
    marginBottom: -space.xs,
  },
  place: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  name: { flexShrink: 1 },
});
