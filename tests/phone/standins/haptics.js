// Follows expo-haptics, which rejects on a device that has no haptics.
export const { ImpactFeedbackStyle } = jest.requireActual('expo-haptics/src/Haptics.types');

export const motor = {
  reset() {
    Object.assign(this, { available: true, pulses: [] });
  },
};

export async function impactAsync(style) {
  if (!motor.available) throw new Error('Haptics.impactAsync is not available');
  motor.pulses.push(style);
}
