import { useNavigation } from '@react-navigation/native';
import { useT } from '../../i18n';
import { isLeftBehind } from '../../store/location';
import { stopVoice, usePlayback } from '../../store/playback';
import { useClockValue } from '../../store/today';
import Banner from '../Banner';
import { useAlertRemedy } from '../prayer/useAlertRemedy';

/** What needs the user's attention about the times and their alerts. */
export default function Notices({ place }) {
  const t = useT();
  const navigation = useNavigation();
  const remedy = useAlertRemedy();
  const isPlaying = usePlayback((state) => state.playing !== null);
  const hasMoved = useClockValue(() => isLeftBehind(place));
  return (
    <>
      {isPlaying ? (
        <Banner
          icon="volume-high-outline"
          message={t('alerts.playing')}
          action={{ label: t('alerts.stop'), onPress: stopVoice }}
        />
      ) : null}
      {hasMoved ? (
        <Banner
          icon="airplane-outline"
          message={t('home.moved')}
          action={{ label: t('home.update'), onPress: () => navigation.navigate('ManualLocation') }}
        />
      ) : null}
      {remedy ? (
        <Banner testID="alerts-banner" icon="notifications-off-outline" {...remedy} />
      ) : null}
    </>
  );
}
