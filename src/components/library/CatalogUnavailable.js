import { useT } from '../../i18n';
import { refreshCatalog, useCatalog } from '../../store/catalog';
import EmptyState from '../EmptyState';

/** Stands in for the books when the catalog gives none, and asks for it again. */
export default function CatalogUnavailable({ isEmpty }) {
  const t = useT();
  const failure = useCatalog((state) => state.failure);
  const cause = failure === 'connection' ? 'catalog.unavailable' : `catalog.failure.${failure}`;
  return (
    <EmptyState
      testID="catalog-unavailable"
      icon="cloud-offline-outline"
      message={t(isEmpty ? 'library.empty' : cause)}
      action={{ label: t('common.retry'), onPress: refreshCatalog }}
    />
  );
}
