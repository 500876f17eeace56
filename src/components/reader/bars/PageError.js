import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { findVolume } from '../../../store/books';
import { awaitUpdate, jumpToTarget } from '../../../store/reader/jumps';
import { useShelf } from '../../../store/shelf';
import { space } from '../../../theme';
import { isNumbered } from '../../../utils/find/readings';
import Banner from '../../Banner';
import usePlaceName from '../../books/usePlaceName';
import { useReader, useSession } from '../session';
import VolumeOffer from '../volumes/VolumeOffer';

const numberOf = ({ hadith, ayah }) => ayah?.join(':') ?? hadith;

/** Why a jump did not happen, with the nearest place that exists, or the volume that it takes. */
export default function PageError() {
  const t = useT();
  const session = useSession();
  const nameOf = usePlaceName('short');
  const { key, values, reference, nearest, missing } = useReader((state) => state.pageError) ?? {};
  const listed = missing && findVolume(missing.volumeId);
  const stored = useShelf((shelf) => shelf[missing?.volumeId]?.volume);
  const shownKey = stored && !isNumbered(stored) ? 'reader.reference.outdated' : key;
  const message =
    key &&
    t(shownKey, values ?? { wanted: numberOf(reference ?? {}), number: listed?.volume.number });

  useEffect(() => awaitUpdate(session, missing), [session, missing]);

  // Phones do not read out an alert that appears.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  const action = nearest && {
    testID: 'go-nearest',
    label: t('reader.goToNearest', {
      place: nearest.reference ? numberOf(nearest.reference) : nameOf(nearest),
    }),
    onPress: () => jumpToTarget(session, nearest),
  };
  return (
    <View style={styles.error}>
      <Banner testID="page-error" danger={!missing} message={message} action={action} />
      {listed ? <VolumeOffer {...listed} target={missing} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { gap: space.sm, marginTop: space.sm, marginHorizontal: space.sm },
});
