import { useFocusEffect } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { foregroundOnly } from '../../services/foregroundOnly';
import { checkPlace } from '../../store/location';
import { space } from '../../theme';
import { useTextWidth } from '../../theme/windowShape';
import { isCityCentre, placeLabel } from '../../utils/location/place';
import { qiblaFrom } from '../../utils/prayer/qibla';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import EmptyState from '../EmptyState';
import { UpdatePlaceButton } from '../prayer/PlaceButtons';
import { usePlaceAge } from '../prayer/usePlaceAge';
import Compass from './Compass';

/** Nearer than this, an error in the position swings the bearing by too much. */
const IN_SIGHT_KM = 0.3;
/** A user may be 10 km from a city's centre, which at these distances is 20° and 3° of bearing. */
const CENTRE_USELESS_KM = 30;
const CENTRE_ROUGH_KM = 200;
const FIGURE_WIDTH = 136;

const formatKm = (km) =>
  km < 10 ? km.toFixed(1) : String(Math.round(km)).replace(/\B(?=\d{3}$)/, ',');

/** A number over its meaning. */
function Figure({ value, label, testID }) {
  const flexBasis = useTextWidth(FIGURE_WIDTH);
  return (
    <Card style={[styles.figure, { flexBasis }]}>
      <AppText testID={testID} variant="display" script="latin" align="center">
        {value}
      </AppText>
      <AppText variant="detail" tone="muted" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const checkWhileInView = () =>
  foregroundOnly(() => {
    checkPlace();
    return () => {};
  });

export default function Qibla({ place }) {
  const t = useT();
  const age = usePlaceAge(place);
  useFocusEffect(checkWhileInView);

  const { bearing, distanceKm } = qiblaFrom(place.lat, place.lon);
  const isCentreWithin = (km) => isCityCentre(place) && distanceKm < km;
  const name = placeLabel(place);
  if (isCentreWithin(CENTRE_USELESS_KM)) {
    return (
      <>
        <EmptyState icon="locate-outline" message={t('qibla.centre.tooNear', { name })} />
        <UpdatePlaceButton />
      </>
    );
  }
  const doubt = isCentreWithin(CENTRE_ROUGH_KM)
    ? t('qibla.centre.rough', { name })
    : age && t('qibla.unchecked', { age });
  return (
    <>
      {doubt ? (
        <>
          <Banner testID="qibla-doubt" message={doubt} />
          <UpdatePlaceButton />
        </>
      ) : null}
      {distanceKm < IN_SIGHT_KM ? (
        <EmptyState icon="cube-outline" message={t('qibla.atKaaba')} />
      ) : (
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
      )}
      {doubt ? null : <UpdatePlaceButton />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
