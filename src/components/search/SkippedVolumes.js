import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { useSearch } from '../../store/search';
import { space } from '../../theme';
import Banner from '../Banner';

/** Names the volumes that a search could not look in, so that "not found" is never misread. */
export default function SkippedVolumes() {
  const t = useT();
  const skipped = useSearch((state) => state.skipped);
  return [...new Set(skipped.map(({ problem }) => problem))].map((problem) => {
    const numbers = skipped.filter((s) => s.problem === problem).map((s) => s.volumeNumber);
    const values = { count: numbers.length, numbers: numbers.join(t('search.listSeparator')) };
    return (
      <Banner key={problem} message={t(`search.skipped.${problem}`, values)} style={styles.note} />
    );
  });
}

const styles = StyleSheet.create({ note: { marginBottom: space.sm } });
