import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Footer from '../components/Footer';
import IconButton from '../components/IconButton';
import ProgressDots from '../components/onboarding/ProgressDots';
import {
  AlertsStep,
  LanguageStep,
  LocationStep,
  MethodStep,
  ThemeStep,
} from '../components/onboarding/steps';
import Screen from '../components/Screen';
import { useT } from '../i18n';
import { takeBackButton } from '../services/backButton';
import { askForAlerts } from '../store/alerts';
import { useLocation } from '../store/location';
import { usePrayerSettings } from '../store/prayerSettings';
import { useSettings } from '../store/settings';
import { listContent, space } from '../theme';

const STEPS = [LanguageStep, ThemeStep, LocationStep, MethodStep, AlertsStep];

const finish = () => useSettings.setState({ onboardingDone: true });

export default function OnboardingScreen({ navigation }) {
  const t = useT();
  const [reached, setReached] = useState(0);
  const hasPlace = useLocation((state) => state.place !== null);
  const hasMethod = usePrayerSettings((state) => state.method !== null);
  // Without a place there are no times, so nothing later is worth asking.
  const index = hasPlace ? reached : Math.min(reached, STEPS.indexOf(LocationStep));
  const Step = STEPS[index];
  const lacksPlace = Step === LocationStep && !hasPlace;
  const next = () => setReached(index + 1);

  useFocusEffect(
    useCallback(
      () => (index > 0 ? takeBackButton(() => setReached(index - 1)) : undefined),
      [index],
    ),
  );

  function skipToLibrary() {
    navigation.navigate('Library');
    finish();
  }

  // "Not now" stays out of the footer, where a second tap on Continue would land on it.
  const footer = (
    <Footer>
      <ProgressDots index={index} count={STEPS.length} />
      {Step === AlertsStep ? (
        <Button
          testID="allow-alerts"
          label={t('onboarding.alerts.allow')}
          onPress={() => askForAlerts().then(finish)}
        />
      ) : (
        <Button
          testID="onboarding-next"
          label={t('onboarding.continue')}
          disabled={lacksPlace || (Step === MethodStep && !hasMethod)}
          onPress={next}
        />
      )}
    </Footer>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <View style={styles.bar}>
        {index > 0 ? (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => setReached(index - 1)}
          />
        ) : null}
        <Button
          testID="onboarding-skip"
          kind="plain"
          label={t('onboarding.skip')}
          style={styles.skip}
          onPress={skipToLibrary}
        />
      </View>
      <ScrollView key={index} contentContainerStyle={listContent}>
        <Step onNext={next} />
        {lacksPlace || Step === AlertsStep ? (
          <Button
            testID="onboarding-decline"
            kind="plain"
            label={t('onboarding.notNow')}
            onPress={finish}
          />
        ) : null}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  skip: { flexShrink: 1, marginStart: 'auto' },
});
