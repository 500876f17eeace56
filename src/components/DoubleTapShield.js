import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** Covers what has just appeared under a finger, so that the rest of a double tap presses nothing. */
export default function DoubleTapShield() {
  const [isUp, setUp] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isUp ? (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.shield]} />
  ) : null;
}

const styles = StyleSheet.create({ shield: { zIndex: 2 } });
