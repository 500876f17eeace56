import { useFonts } from 'expo-font';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import NoteEditor from './src/components/bookmarks/NoteEditor';
import Direction from './src/components/Direction';
import AwakeForQueue from './src/components/downloads/AwakeForQueue';
import StorageNotice from './src/components/StorageNotice';
import useTouches from './src/components/taps/useTouches';
import Toast from './src/components/Toast';
import { isRtlLanguage, LanguageContext } from './src/i18n';
import AppNavigator from './src/navigation/AppNavigator';
import FailureScreen from './src/screens/FailureScreen';
import { startCalendar } from './src/store/hijri';
import { loadStores, startStores, useStorageStatus } from './src/store/persistence/records';
import { useSettings } from './src/store/settings';
import { startLibrary } from './src/store/startLibrary';
import { startPrayer } from './src/store/startPrayer';
import { palettes, ThemeContext } from './src/theme';
import { fontFiles } from './src/theme/fonts';

export default function App() {
  const phase = useStorageStatus((state) => state.phase);
  const theme = useSettings((state) => state.theme);
  const language = useSettings((state) => state.uiLang);
  const systemScheme = useColorScheme();
  const colors = palettes[theme === 'system' ? systemScheme : theme] ?? palettes.light;
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const touchProps = useTouches();

  useEffect(startStores, []);

  useEffect(() => {
    if (phase !== 'ready') return undefined;
    const stops = [startLibrary(), startPrayer(), startCalendar()];
    return () => stops.forEach((stop) => stop());
  }, [phase]);

  // The window shows behind the app as it starts and rotates.
  useEffect(() => {
    if (phase !== 'loading') setBackgroundColorAsync(colors.background);
  }, [phase, colors]);

  // A browser redraws text when its font arrives; a phone does not.
  const fontsSettled = fontsLoaded || fontError || Platform.OS === 'web';
  if (phase === 'loading' || !fontsSettled) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeContext value={colors}>
        <LanguageContext value={language}>
          <Direction
            lang={language}
            rtl={isRtlLanguage(language)}
            style={[styles.root, { backgroundColor: colors.background }]}
            {...touchProps}
          >
            {phase === 'ready' ? (
              <AppNavigator />
            ) : (
              <FailureScreen messageKey="storage.loadFailed" onRetry={loadStores} />
            )}
            <AwakeForQueue />
            <NoteEditor />
            <StorageNotice />
            <Toast />
          </Direction>
        </LanguageContext>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
