import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row of a flush card. `end` replaces the chevron that a pressable row has. */
export default function ListRow({
  icon,
  title,
  script,
  tone,
  detail,
  detailTone = 'muted',
  end,
  style,
  ...props
}) {
  const Row = props.onPress ? Touchable : View;
  return (
    <Row style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} tone={tone ?? 'accent'} /> : null}
      <View style={styles.text}>
        <AppText variant="row" script={script} tone={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" tone={detailTone}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {end ?? (props.onPress ? <Icon name="chevron-forward" size={18} tone="muted" /> : null)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
