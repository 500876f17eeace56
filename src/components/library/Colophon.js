import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import SectionTitle from '../SectionTitle';

const FIELDS = ['edition', 'credit', 'licence'];

/** Where a book's text comes from, as far as the catalog says. */
export default function Colophon({ book }) {
  const t = useT();
  const fields = FIELDS.filter((field) => book[field]);
  if (fields.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle>{t('book.about')}</SectionTitle>
      <Card style={styles.card}>
        {fields.map((field) => (
          <View key={field}>
            <AppText variant="detail" tone="muted">
              {t(`book.${field}`)}
            </AppText>
            <AppText selectable>{book[field]}</AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm }, card: { gap: space.md } });
