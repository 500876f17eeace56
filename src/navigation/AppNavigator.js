import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useIsRtl } from '../components/Direction';
import AddingPdfs from '../components/downloads/AddingPdfs';
import { useT } from '../i18n';
import { useColors } from '../theme';
import { linking, STACK_ROUTES } from './routes';
import screenLayout from './screenLayout';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();
/** iOS 26 would otherwise go back on a sideways drag anywhere, such as on a slider. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function AppNavigator() {
  const t = useT();
  const colors = useColors();
  const rtl = useIsRtl();
  const theme = useMemo(() => {
    const { isDark, accent, background, card, text, border, danger } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary: accent, background, card, text, border, notification: danger },
    };
  }, [colors]);

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      direction={rtl ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(STACK_ROUTES).map(([name, { load, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            options={options}
            getComponent={() => load().default}
          />
        ))}
      </Stack.Navigator>
      <AddingPdfs />
    </NavigationContainer>
  );
}
