import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useServices } from '../services';
import { useTheme } from '../theme';
import { createLinking } from './linking';
import { useScreenSuspension } from './screenRestoration';
import { TabBar } from './TabBar';
import { TAB_NAMES } from './tabs';
import { TabStack } from './TabStack';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** `children` render inside the navigation container, so they can open links. */
export function AppNavigator({
  initialState,
  children,
}: PropsWithChildren<{ initialState?: InitialState }>) {
  const navigation = useNavigationContainerRef<TabParamList>();
  useScreenSuspension(navigation);
  const { apiUrl } = useServices().network;
  const { colors } = useTheme();
  const isWide = useIsWideLayout();
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.section } }),
    [colors],
  );

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      linking={linking}
      theme={navigationTheme}
    >
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      >
        {TAB_NAMES.map(tab => (
          <Tab.Screen key={tab} name={tab} component={TabStack} />
        ))}
      </Tab.Navigator>
      {children}
    </NavigationContainer>
  );
}
