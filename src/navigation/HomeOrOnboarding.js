import HomeScreen from '../screens/HomeScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import { useSettings } from '../store/settings';

/** Onboarding stands in for Home alone, so that links to other screens open without it. */
export default function HomeOrOnboarding(screenProps) {
  const onboardingDone = useSettings((state) => state.onboardingDone);
  return onboardingDone ? <HomeScreen {...screenProps} /> : <OnboardingScreen {...screenProps} />;
}
