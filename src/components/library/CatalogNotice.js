import { useT } from '../../i18n';
import { refreshCatalog, useCatalog } from '../../store/catalog';
import Banner from '../Banner';

/** Other failures pass, and the cached catalog serves meanwhile. */
const LASTING = ['tooLarge', 'unreadable'];

/** Says why the list holds only downloaded books, or why it can no longer be brought up to date. */
export default function CatalogNotice() {
  const t = useT();
  const unavailable = useCatalog((state) => state.status === 'unavailable');
  const failure = useCatalog((state) => state.failure);
  if (!unavailable && !LASTING.includes(failure)) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t(
        failure === 'connection' ? 'library.onlyDownloaded' : `catalog.failure.${failure}`,
      )}
      action={{ label: t('common.retry'), onPress: refreshCatalog }}
    />
  );
}
