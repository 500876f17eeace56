import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { useJobs } from '../../store/downloads';
import { useShelf } from '../../store/shelf';
import { space } from '../../theme';
import { lackedFiles } from '../../utils/downloads/records';
import { sumOf } from '../../utils/numbers';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import Banner from '../Banner';
import { titleOf } from '../books/naming';
import { formatSize } from '../books/sizes';
import useOpenReader from '../books/useOpenReader';
import Button from '../Button';
import Card from '../Card';
import DownloadButton from '../downloads/DownloadButton';
import JobControls from '../downloads/JobControls';
import { useDownloadRequest } from '../downloads/useDownloadRequest';
import Icon from '../Icon';
import { aboutWork, noteOf, pointOf } from './wording';

/** Downloads the one volume that a reading needs, and shows how that goes. */
function NeededVolume({ book, volume, onAsk }) {
  const t = useT();
  const language = useLanguage();
  const entry = useShelf((shelf) => shelf[volume.id]);
  const job = useJobs((jobs) => jobs[volume.id]);
  const { request, refusal } = useDownloadRequest();
  function download() {
    onAsk();
    request([{ book, volume }]);
  }
  const name = t('book.volumeOf', { title: titleOf(book, language), number: volume.number });
  const bytes = sumOf(lackedFiles(entry, volume), ({ sizeBytes }) => sizeBytes);
  const isUpdate = entry && entry.volume.sha256 !== volume.sha256;
  const label = t(isUpdate ? 'find.update' : 'find.download', { size: formatSize(t, bytes) });
  const problem = refusal ?? (job?.error && t(`download.error.${job.error}`));
  if (job && job.state !== 'failed') {
    const testIdOf = (part) => `reading-${part}`;
    return <JobControls job={job} name={name} testIdOf={testIdOf} onResume={download} />;
  }
  // The volume has arrived, and the place is being looked up.
  if (bytes === 0) return null;
  return (
    <>
      {problem ? <Banner danger message={problem} /> : null}
      <DownloadButton
        testID="reading-download"
        kind="secondary"
        icon="cloud-download-outline"
        label={label}
        aria-label={t('download.named', { action: label, name })}
        onPress={download}
      />
    </>
  );
}

/** Gives `ask()`, after which `place` opens as soon as it is found, unless the screen is left. */
function useOpening(place, atOnce) {
  const openReader = useOpenReader();
  const [isAsked, setAsked] = useState(atOnce);
  const open = useEffectEvent(() => openReader(place.volume.id, place.link));
  const isDue = isAsked && place?.status === 'found';
  useEffect(() => {
    if (isDue) open();
  }, [isDue]);
  useFocusEffect(useCallback(() => () => setAsked(false), []));
  return () => {
    Keyboard.dismiss();
    setAsked(true);
  };
}

/**
 * How a reference was read, and the way there: one tap opens it, or downloads its volume and then
 * opens it. `place` is undefined while it is looked up. The nearest to an absent one opens only by
 * its own button.
 */
export default function ReadingCard({ reading, place, opensAtOnce = false }) {
  const t = useT();
  const language = useLanguage();
  const navigation = useNavigation();
  const { book, problem } = reading;
  const [isNearestChosen, chooseNearest] = useState(false);
  const nearest = place?.nearest;
  const goal = isNearestChosen && nearest ? nearest.place : place;
  const ask = useOpening(goal, opensAtOnce);
  const isFound = place?.status === 'found';
  const volume = place?.volume ?? reading.volume;
  const note = noteOf(t, reading, place);
  const point = joinFacts([
    pointOf(t, reading, place?.anchor),
    volume && book.volumes.length > 1 && t('book.volume', volume),
  ]);
  const openBook = () => navigation.navigate('BookDetail', { bookId: book.id });
  const onPress = problem ? !opensAtOnce && openBook : (isFound || !place) && ask;

  function askNearest() {
    chooseNearest(true);
    ask();
  }

  return (
    <Card testID="reading" style={styles.card} onPress={onPress || undefined}>
      <View style={styles.line}>
        <View style={styles.text}>
          {reading.isClosest ? (
            <AppText variant="caption" tone="goldText">
              {t('find.closest')}
            </AppText>
          ) : null}
          <AppText variant="row">{titleOf(book, language)}</AppText>
          {point ? (
            <AppText variant="label" tone={nearest ? 'muted' : 'accent'}>
              {point}
            </AppText>
          ) : null}
          <AppText variant="detail" tone="muted">
            {aboutWork(t, book, language)}
          </AppText>
        </View>
        {onPress ? <Icon name="chevron-forward" size={18} tone="muted" /> : null}
      </View>
      {note ? (
        <AppText testID="reading-note" variant="detail">
          {note}
        </AppText>
      ) : null}
      {nearest && goal.status !== 'missing' ? (
        <Button
          testID="reading-nearest"
          kind="secondary"
          label={t('find.nearest', { point: pointOf(t, nearest.reading) })}
          onPress={askNearest}
        />
      ) : null}
      {goal?.status === 'missing' ? (
        <NeededVolume book={book} volume={goal.volume} onAsk={ask} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1, gap: 2 },
});
