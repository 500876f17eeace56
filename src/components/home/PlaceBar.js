import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space, TOUCH_TARGET } from '../../theme';
import { placeLabel } from '../../utils/location/place';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { usePlaceAge } from '../prayer/usePlaceAge';
import Touchable from '../Touchable';

export default function PlaceBar({ place }) {
  const t = useT();
  const navigation = useNavigation();
  const name = place ? placeLabel(place) : t('location.set');
  const age = usePlaceAge(place);
  return (
    <View style={styles.bar}>
      <Touchable
        testID="place"
        aria-label={place ? t('home.changePlace', { name: joinFacts([name, age]) }) : name}
        style={styles.place}
        onPress={() => navigation.navigate('ManualLocation')}
      >
        <Icon name="location-outline" size={20} tone="accent" />
        <View style={styles.name}>
          <AppText variant="title" numberOfLines={1}>
            {name}
          </AppText>
          {age ? (
            <AppText testID="place-age" variant="caption" tone="goldText">
              {age}
            </AppText>
          ) : null}
        </View>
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
