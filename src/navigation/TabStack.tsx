import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createStyles } from '../theme';
import { EmptyPane } from './EmptyPane';
import { InsetsProvider } from './InsetsProvider';
import { OpenDetailContext } from './OpenDetailContext';
import { ROUTES, SCREEN_NAMES } from './routes';
import { TABS } from './tabs';
import type { ScreenName, StackParamList, TabName } from './types';
import { useListPaneNavigation } from './useListPaneNavigation';

type StackLayoutProps = Parameters<NonNullable<NativeStackNavigatorProps['layout']>>[0];
type ScreenLayoutProps = Parameters<NonNullable<NativeStackNavigatorProps['screenLayout']>>[0];

const Stack = createNativeStackNavigator<StackParamList>();

function getComponent(screenName: string) {
  return ROUTES[screenName as ScreenName].component as ComponentType<object>;
}

/** On a wide layout, draws the first screen in a pane beside the stack, whose state is unchanged. */
function StackLayout({ state, descriptors, children }: StackLayoutProps) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { route, navigation: stackNavigation } = descriptors[state.routes[0]!.key]!;
  const navigation = useListPaneNavigation(stackNavigation, route);
  const ListScreen = getComponent(route.name);
  return (
    <View style={styles.panes}>
      {isWide && (
        <View style={styles.listPane}>
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              <InsetsProvider isLeftCovered isRightCovered>
                <ErrorBoundary>
                  <OpenDetailContext value={state.routes[1]}>
                    <ListScreen {...{ navigation, route }} />
                  </OpenDetailContext>
                </ErrorBoundary>
              </InsetsProvider>
            </NavigationRouteContext>
          </NavigationContext>
        </View>
      )}
      <View style={styles.stackPane}>{children}</View>
    </View>
  );
}

function ScreenLayout({ tab, route, children }: ScreenLayoutProps & { tab: TabName }) {
  const isWide = useIsWideLayout();
  if (isWide && route.name === TABS[tab].rootScreen) {
    return <EmptyPane tab={tab} />;
  }
  return (
    <InsetsProvider
      isLeftCovered={isWide}
      isBottomCovered={!isWide && ROUTES[route.name as ScreenName].hasTabBar}
    >
      <ErrorBoundary>{children}</ErrorBoundary>
    </InsetsProvider>
  );
}

const renderStackLayout = (props: StackLayoutProps) => <StackLayout {...props} />;
const createScreenLayout = (tab: TabName) => (props: ScreenLayoutProps) => (
  <ScreenLayout {...props} tab={tab} />
);

export function TabStack({ route }: { route: { name: TabName } }) {
  const isWide = useIsWideLayout();
  return (
    <Stack.Navigator
      initialRouteName={TABS[route.name].rootScreen}
      layout={renderStackLayout}
      screenLayout={createScreenLayout(route.name)}
      screenOptions={{ headerShown: false, animation: isWide ? 'fade' : 'default' }}
    >
      {SCREEN_NAMES.map(name => (
        <Stack.Screen key={name} name={name} component={getComponent(name)} />
      ))}
    </Stack.Navigator>
  );
}

const useStyles = createStyles(({ colors, borderWidth }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '42%',
    minWidth: 320,
    maxWidth: 420,
    borderRightWidth: borderWidth,
    borderColor: colors.border,
  },
  stackPane: { flex: 1 },
}));
