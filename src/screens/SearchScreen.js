import Finder from '../components/find/Finder';
import { useT } from '../i18n';

export default function SearchScreen({ route }) {
  const t = useT();
  const query = String(route.params?.q ?? '').trim();
  return <Finder key={query} title={t('find.title')} firstQuery={query} />;
}
