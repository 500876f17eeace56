import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { qiblaFrom } from '../../utils/prayer/qibla';
import EmptyState from '../EmptyState';
import Compass from './Compass';
import Figure from './Figure';

/** Nearer than this, an error in the position swings the bearing by too much. */
const IN_SIGHT_KM = 0.3;

const formatKm = (km) =>
  km < 10 ? km.toFixed(1) : String(Math.round(km)).replace(/\B(?=\d{3}$)/, ',');

export default function Qibla({ place }) {
  const t = useT();
  const { bearing, distanceKm } = qiblaFrom(place.lat, place.lon);
  if (distanceKm < IN_SIGHT_KM) {
    return <EmptyState icon="cube-outline" message={t('qibla.atKaaba')} />;
  }
  return (
    <Compass place={place} bearing={bearing}>
      <View style={styles.figures}>
        <Figure
          testID="qibla-bearing"
          value={`${bearing.toFixed(1)}°`}
          label={t('qibla.bearing')}
        />
        <Figure
          testID="qibla-distance"
          value={`${formatKm(distanceKm)} km`}
          label={t('qibla.distance')}
        />
      </View>
    </Compass>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
