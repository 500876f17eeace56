import { Fragment, useState } from 'react';
import Banner from '../components/Banner';
import ChipGroup from '../components/ChipGroup';
import DuaList from '../components/duas/DuaList';
import EmptyState from '../components/EmptyState';
import FilterField from '../components/FilterField';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import useContent from '../components/useContent';
import { useT } from '../i18n';
import { loadDuaIndex } from '../services/texts';
import { useFavorites } from '../store/duas';
import { useToday } from '../store/today';
import { useTextWidth } from '../theme/windowShape';
import {
  CATEGORIES,
  FAVORITES,
  favoriteSections,
  sectionsOf,
  sectionsTitled,
} from '../utils/duas/categories';
import { weekdayOf } from '../utils/time/civilDate';

/** Chips of one width keep their places when the tick moves. */
const CHIP_WIDTH = 104;

function Categories({ category, onChange }) {
  const t = useT();
  const flexBasis = useTextWidth(CHIP_WIDTH);
  const options = [...CATEGORIES, FAVORITES].map((value) => ({
    value,
    label: t(`duas.category.${value}`),
    testID: `dua-category-${value}`,
    style: { flexBasis },
  }));
  return (
    <ChipGroup
      fill
      label={t('duas.categories')}
      options={options}
      value={category}
      onChange={onChange}
    />
  );
}

function Sections({ sections, titleOf }) {
  return sections.map(({ group, duas }) => (
    <Fragment key={group}>
      <SectionTitle>{titleOf(group)}</SectionTitle>
      <DuaList duas={duas} />
    </Fragment>
  ));
}

function Category({ index: { duas, incompleteCategories }, category }) {
  const t = useT();
  const favorites = useFavorites();
  const today = weekdayOf(useToday().civilDate);
  const isFavorites = category === FAVORITES;
  const sections = isFavorites
    ? favoriteSections(duas, favorites)
    : sectionsOf(duas, category, today);

  if (sections.length === 0) {
    return isFavorites ? (
      <EmptyState icon="star-outline" message={t('duas.noFavorites')} />
    ) : (
      <EmptyState icon="document-text-outline" message={t(`duas.missing.${category}`)} />
    );
  }
  return (
    <>
      {incompleteCategories.includes(category) ? <Banner message={t('duas.missing.some')} /> : null}
      <Sections sections={sections} titleOf={(group) => t(`duas.group.${group}`)} />
    </>
  );
}

function Matches({ duas, query }) {
  const t = useT();
  const sections = sectionsTitled(duas, query);
  if (sections.length === 0)
    return <EmptyState icon="search-outline" message={t('duas.noMatch')} />;
  return <Sections sections={sections} titleOf={(category) => t(`duas.category.${category}`)} />;
}

export default function DuasScreen() {
  const t = useT();
  const [category, setCategory] = useState(CATEGORIES[0]);
  const [query, setQuery] = useState('');
  const { data: index, retry } = useContent(loadDuaIndex);
  return (
    <Screen title={t('duas.title')}>
      <FilterField testID="dua-filter" label={t('duas.filter')} query={query} onQuery={setQuery} />
      {query ? null : <Categories category={category} onChange={setCategory} />}
      {index ? null : <PendingContent retry={retry} />}
      {index && query ? <Matches duas={index.duas} query={query} /> : null}
      {index && !query ? <Category index={index} category={category} /> : null}
    </Screen>
  );
}
