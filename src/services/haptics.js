import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

const STRONG_MS = 400;

/** A device without haptics rejects, and there is nothing to tell its user. */
export const vibrateLightly = () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {});

/** Android's heavy haptic is hard to tell from the light one, so this runs the motor itself. */
export const vibrateStrongly = () => Vibration.vibrate(STRONG_MS);
