import { useT } from '../../i18n';
import { refreshCatalog, useCatalog } from '../../store/catalog';
import Banner from '../Banner';

/** Says why the list holds only downloaded books, when there is no catalog at all. */
export default function CatalogNotice() {
  const t = useT();
  const unavailable = useCatalog((state) => state.status === 'unavailable');
  if (!unavailable) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t('library.onlyDownloaded')}
      action={{ label: t('common.retry'), onPress: refreshCatalog }}
    />
  );
}
