import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { claimTap } from '../components/taps/guard';
import { useLanguage, useT } from '../i18n';
import { useSettings } from '../store/settings';
import { space } from '../theme';
import { useWindowShape } from '../theme/windowShape';
import { TAB_ROUTES } from './routes';
import screenLayout from './screenLayout';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = { en: 56, ur: 66 };
const LOW_BAR_HEIGHT = 45;

const LISTENERS = { tabPress: (event) => claimTap() || event.preventDefault() };

const toneOf = (focused) => (focused ? 'accent' : 'muted');

const tabBar = (props) => (
  <View role="navigation">
    <BottomTabBar {...props} />
  </View>
);

export default function Tabs() {
  const t = useT();
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const { isLow } = useWindowShape();
  const height = (isLow ? LOW_BAR_HEIGHT : BAR_HEIGHT[language]) + insets.bottom;
  const onboardingDone = useSettings((state) => state.onboardingDone);

  function optionsOf({ route: { name } }) {
    const { icon } = TAB_ROUTES[name];
    const title = t(`tab.${name.toLowerCase()}`);
    return {
      title,
      headerShown: false,
      tabBarAccessibilityLabel: title,
      tabBarButtonTestID: `tab-${name.toLowerCase()}`,
      tabBarLabelPosition: isLow ? 'beside-icon' : 'below-icon',
      tabBarStyle: name === 'Home' && !onboardingDone ? { display: 'none', height: 0 } : { height },
      tabBarIcon: ({ focused }) => (
        <Icon name={focused ? icon : `${icon}-outline`} tone={toneOf(focused)} />
      ),
      tabBarLabel: ({ focused }) => (
        <AppText
          variant="caption"
          tone={toneOf(focused)}
          align="center"
          allowFontScaling={false}
          style={isLow && styles.beside}
        >
          {title}
        </AppText>
      ),
    };
  }

  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenOptions={optionsOf}
      screenListeners={LISTENERS}
      screenLayout={screenLayout}
    >
      {Object.entries(TAB_ROUTES).map(([name, { load }]) => (
        <Tab.Screen key={name} name={name} getComponent={() => load().default} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ beside: { marginStart: space.xs } });
