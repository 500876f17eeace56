import { useT } from '../../i18n';
import { loadDuaIndex } from '../../services/texts';
import Button from '../Button';
import DuaList from '../duas/DuaList';
import PendingContent from '../PendingContent';
import SectionTitle from '../SectionTitle';
import useContent from '../useContent';

export default function RelatedDuas({ occasions, onBrowse }) {
  const t = useT();
  const { data: index, retry } = useContent(loadDuaIndex);
  if (!index) return <PendingContent retry={retry} />;
  const duas = index.duas.filter((dua) => occasions.some(({ id }) => dua.occasionIds.includes(id)));
  if (duas.length === 0) return <Button kind="plain" label={t('duas.all')} onPress={onBrowse} />;
  return (
    <>
      <SectionTitle>{t('calendar.relatedDuas')}</SectionTitle>
      <DuaList duas={duas} />
    </>
  );
}
