import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import PlaceButtons from './PlaceButtons';

/** Stands in for what needs a place, until there is one. */
export default function PlacePrompt({ title }) {
  const t = useT();
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="row" align="center">
        {title}
      </AppText>
      <AppText variant="detail" tone="muted" align="center">
        {t('location.why')}
      </AppText>
      <PlaceButtons />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
