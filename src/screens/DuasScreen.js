import { useState } from 'react';
import ChipGroup from '../components/ChipGroup';
import DuaCategory from '../components/duas/DuaCategory';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import useContent from '../components/useContent';
import { useT } from '../i18n';
import { loadDuaIndex } from '../services/texts';
import { useTextWidth } from '../theme/windowShape';
import { CATEGORIES, FAVORITES } from '../utils/duas/categories';

/** Chips of one width keep their places when the tick moves. */
const CHIP_WIDTH = 104;

export default function DuasScreen() {
  const t = useT();
  const [category, setCategory] = useState(CATEGORIES[0]);
  const { data: index, retry } = useContent(loadDuaIndex);

  const flexBasis = useTextWidth(CHIP_WIDTH);
  const options = [...CATEGORIES, FAVORITES].map((value) => ({
    value,
    label: t(`duas.category.${value}`),
    testID: `dua-category-${value}`,
    style: { flexBasis },
  }));
  return (
    <Screen title={t('duas.title')}>
      <ChipGroup
        fill
        label={t('duas.categories')}
        options={options}
        value={category}
        onChange={setCategory}
      />
      {index ? <DuaCategory index={index} category={category} /> : <PendingContent retry={retry} />}
    </Screen>
  );
}
