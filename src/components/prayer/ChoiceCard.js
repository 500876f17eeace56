import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

/** One alternative of a radio group. */
export default function ChoiceCard({ icon, title, detail, badge, selected, style, ...cardProps }) {
  return (
    <Card
      role="radio"
      aria-checked={selected}
      selected={selected}
      style={[styles.card, style]}
      {...cardProps}
    >
      {icon ? <Icon name={icon} tone="accent" /> : null}
      <View style={styles.text}>
        {badge ? (
          <AppText variant="caption" tone="goldText">
            {badge}
          </AppText>
        ) : null}
        <AppText variant="row">{title}</AppText>
        {detail ? (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={20}
        tone={selected ? 'accent' : 'control'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TOUCH_TARGET + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
