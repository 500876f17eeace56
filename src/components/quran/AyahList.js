import { saveQuranPosition, useQuranPosition, useTranslationId } from '../../store/quran';
import { openingAyah } from '../../utils/quran/ayah';
import PassageList from '../PassageList';
import AyahRow from './AyahRow';
import SurahClosing from './SurahClosing';
import SurahOpening from './SurahOpening';

const keyOf = (text, index) => String(index);

/** A surah, opened at `askedAyah`. The first ayah in view is kept as the place last read. */
export default function AyahList({ surah, askedAyah }) {
  const translationId = useTranslationId();
  return (
    <PassageList
      testID="ayah-list"
      data={surah.arabic}
      keyExtractor={keyOf}
      firstIndex={openingAyah(surah, askedAyah, useQuranPosition.getState().position) - 1}
      onPlace={(index) => saveQuranPosition(surah.number, index + 1)}
      ListHeaderComponent={<SurahOpening surah={surah} />}
      ListFooterComponent={<SurahClosing surah={surah} translationId={translationId} />}
      renderItem={({ index }) => (
        <AyahRow surah={surah} ayah={index + 1} translationId={translationId} />
      )}
    />
  );
}
