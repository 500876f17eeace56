import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { refreshCatalog, useCatalog } from '../../store/catalog';
import { space } from '../../theme';
import { OWN } from '../../utils/library/ownPdfs';
import { ANY_TRADITION } from '../../utils/library/sections';
import Banner from '../Banner';
import ChipGroup from '../ChipGroup';
import { DownloadBooks } from '../downloads/DownloadBooks';

/** Other failures pass, and the cached catalog serves meanwhile. */
const LASTING = ['tooLarge', 'unreadable'];

/** Says why the list holds only downloaded books, or why it can no longer be brought up to date. */
function CatalogNotice() {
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

/** What heads a list of the library: any notice, then `children`, then the choice of tradition. */
export function Filters({ books, tradition, onTradition, children }) {
  const t = useT();
  // The user's own PDFs are filed as if they were a tradition, after the real ones.
  const held = new Set(books.map((book) => book.tradition));
  const traditions = [...held].sort((a, b) => (a === OWN) - (b === OWN) || a.localeCompare(b));
  return (
    <View style={styles.filters}>
      <CatalogNotice />
      {children}
      {traditions.length > 1 ? (
        <ChipGroup
          fill
          label={t('library.tradition')}
          value={tradition}
          onChange={onTradition}
          options={[ANY_TRADITION, ...traditions].map((value) => ({
            value,
            label: t(value === ANY_TRADITION ? 'library.anyTradition' : `tradition.${value}`),
            testID: `tradition-${value}`,
          }))}
        />
      ) : null}
    </View>
  );
}

function nameOf(t, section, tradition) {
  const sectionName = t(`library.section.${section}`);
  if (tradition === ANY_TRADITION) {
    return section === 'all' ? t('download.wholeLibrary') : sectionName;
  }
  const names = { section: sectionName, tradition: t(`tradition.${tradition}`) };
  return t(section === 'all' ? 'library.ofTradition' : 'library.sectionOfTradition', names);
}

/** Downloads what `books`, those of a `section` and a `tradition`, still lack. */
export function DownloadSection({ books, section, tradition, kind }) {
  const t = useT();
  const name = nameOf(t, section, tradition);
  return <DownloadBooks testID="shelf-download" kind={kind} books={books} name={name} />;
}

const styles = StyleSheet.create({ filters: { gap: space.sm } });
