import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../theme';
import Card from './Card';
import Icon from './Icon';
import ListRow from './ListRow';

/** One alternative of a radio group. It takes the props of a `ListRow`. */
export default function ChoiceCard({ selected, style, ...rowProps }) {
  const mark = (
    <Icon
      name={selected ? 'checkmark-circle' : 'ellipse-outline'}
      size={20}
      tone={selected ? 'accent' : 'control'}
    />
  );
  return (
    <Card selected={selected} style={[styles.card, style]}>
      <ListRow role="radio" aria-checked={selected} end={mark} style={styles.row} {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { minHeight: TOUCH_TARGET + space.md, gap: space.sm, paddingHorizontal: space.md },
});
