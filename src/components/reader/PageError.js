import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import Banner from '../Banner';
import { useReader } from './session';

export default function PageError() {
  const t = useT();
  const error = useReader((state) => state.pageError);
  if (!error) return null;
  return (
    <Banner testID="page-error" danger message={t(error.key, error.values)} style={styles.error} />
  );
}

const styles = StyleSheet.create({ error: { marginTop: space.sm, marginHorizontal: space.sm } });
