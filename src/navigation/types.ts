import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/**
 * Every tab's stack has every screen, so a record opens from any tab and Back returns there.
 * Each feature adds its screens to this interface in its `routes.ts`.
 */
export interface ScreenParams {}

export type StackParamList = { [Name in keyof ScreenParams]: ScreenParams[Name] };
export type ScreenName = keyof StackParamList;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParamList, Name>;
export type AppNavigation = NativeStackNavigationProp<StackParamList>;

export type TabName = 'events' | 'raids' | 'collection' | 'guides' | 'settings';
export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

export interface Route<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep link, which opens the screen in `tab`. */
  link?: { tab: TabName; path: string };
  /** Keeps the tab bar on a narrow layout. Screens with an action bar hide it. */
  hasTabBar?: boolean;
}

export type Routes = { [Name in ScreenName]?: Route<Name> };

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
