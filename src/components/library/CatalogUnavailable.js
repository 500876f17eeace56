import { useT } from '../../i18n';
import { refreshCatalog } from '../../store/catalog';
import EmptyState from '../EmptyState';

/** Stands in for the books when the catalog gives none, and asks for it again. */
export default function CatalogUnavailable({ isEmpty }) {
  const t = useT();
  return (
    <EmptyState
      testID="catalog-unavailable"
      icon="cloud-offline-outline"
      message={t(isEmpty ? 'library.empty' : 'catalog.unavailable')}
      action={{ label: t('common.retry'), onPress: refreshCatalog }}
    />
  );
}
