import { BackHandler } from 'react-native';

/** Gives Android's back button to `onBack`, until the function that it returns is called. */
export function takeBackButton(onBack) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
