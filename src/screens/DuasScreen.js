import { useEffect, useState } from 'react';
import ChipGroup from '../components/ChipGroup';
import DuaCategory from '../components/duas/DuaCategory';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import useContent from '../components/useContent';
import { useT } from '../i18n';
import { loadDuaIndex } from '../services/texts';
import { CATEGORIES, FAVORITES } from '../utils/duas/categories';

export default function DuasScreen() {
  const t = useT();
  const [category, setCategory] = useState(CATEGORIES[0]);
  const { data: index, retry } = useContent(loadDuaIndex);

  // The next screen's code is run while the user chooses, and not after the tap.
  useEffect(() => {
    if (index) require('./DuaReaderScreen');
  }, [index]);

  const options = [...CATEGORIES, FAVORITES].map((value) => ({
    value,
    label: t(`duas.category.${value}`),
    testID: `dua-category-${value}`,
  }));
  return (
    <Screen title={t('duas.title')}>
      <ChipGroup
        label={t('duas.categories')}
        options={options}
        value={category}
        onChange={setCategory}
      />
      {index ? <DuaCategory index={index} category={category} /> : <PendingContent retry={retry} />}
    </Screen>
  );
}
