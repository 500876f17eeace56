import { useNavigation } from '@react-navigation/native';
import { useT } from '../../i18n';
import { useBooksLoading } from '../../store/books';
import { useCatalog } from '../../store/catalog';
import EmptyState from '../EmptyState';
import CatalogUnavailable from './CatalogUnavailable';
import Loading from '../Loading';

/** Stands in for a book or volume that is not known: still loading, out of reach, or `message`. */
export default function NotInLibrary({ message }) {
  const t = useT();
  const navigation = useNavigation();
  const loading = useBooksLoading();
  const unavailable = useCatalog((catalog) => catalog.status === 'unavailable');
  if (loading) return <Loading />;
  if (unavailable) return <CatalogUnavailable />;
  const openLibrary = () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
  return (
    <EmptyState
      icon="library-outline"
      message={message}
      action={{ label: t('download.browse'), onPress: openLibrary }}
    />
  );
}
