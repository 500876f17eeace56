import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useClockValue } from '../../store/today';
import { formatCountdown } from '../../utils/time/format';
import { MINUTE_MS, SECOND_MS } from '../../utils/time/units';
import AppText from '../AppText';

/** The only part of Home that renders each second, and only while Home is in view. */
export default function Countdown({ until }) {
  const stepMs = useIsFocused() ? SECOND_MS : MINUTE_MS;
  const text = useClockValue((now) => formatCountdown(until - now), stepMs);
  return (
    <AppText
      testID="countdown"
      role="timer"
      size={44}
      maxFontSizeMultiplier={1.2}
      style={styles.countdown}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { fontWeight: '300', lineHeight: 52, fontVariant: ['tabular-nums'] },
});
