import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { saveQuranPosition, useQuranPosition, useTranslationId } from '../../store/quran';
import { openingAyah } from '../../utils/quran/ayah';
import AyahRow from './AyahRow';
import SurahClosing from './SurahClosing';
import SurahOpening from './SurahOpening';

/** An ayah can be taller than the screen, so what counts is how much of the screen it fills. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 200 };

/** A surah, opened at `askedAyah`. The first ayah in view is kept as the place last read. */
export default function AyahList({ surah, askedAyah }) {
  const translationId = useTranslationId();
  const [firstAyah] = useState(() =>
    openingAyah(surah, askedAyah, useQuranPosition.getState().position),
  );
  const keepPlace = useCallback(
    ({ viewableItems: [first] }) => first && saveQuranPosition(surah.number, first.index + 1),
    [surah],
  );
  return (
    <FlashList
      testID="ayah-list"
      data={surah.arabic}
      drawDistance={250}
      initialScrollIndex={firstAyah > 1 ? firstAyah - 1 : undefined}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={keepPlace}
      ListHeaderComponent={<SurahOpening surah={surah} />}
      ListFooterComponent={<SurahClosing surah={surah} translationId={translationId} />}
      renderItem={({ index }) => (
        <AyahRow surah={surah} ayah={index + 1} translationId={translationId} />
      )}
    />
  );
}
