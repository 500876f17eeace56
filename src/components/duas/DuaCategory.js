import { Fragment } from 'react';
import { useT } from '../../i18n';
import { useFavorites } from '../../store/duas';
import { useToday } from '../../store/today';
import { FAVORITES, favoriteSections, sectionsOf } from '../../utils/duas/categories';
import { weekdayOf } from '../../utils/time/civilDate';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import SectionTitle from '../SectionTitle';
import DuaList from './DuaList';

export default function DuaCategory({ index: { duas, incompleteCategories }, category }) {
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
      {sections.map((section) => (
        <Fragment key={section.group}>
          <SectionTitle>{t(`duas.group.${section.group}`)}</SectionTitle>
          <DuaList duas={section.duas} />
        </Fragment>
      ))}
    </>
  );
}
