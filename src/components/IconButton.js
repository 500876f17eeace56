import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, tone, size, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} hitSlop={2} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
