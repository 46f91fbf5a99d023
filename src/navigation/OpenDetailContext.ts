import type { Route } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { ScreenName, StackParamList } from './types';

/** The route that the list pane has opened. It is undefined outside that pane. */
export const OpenDetailContext = createContext<Route<string> | undefined>(undefined);

/** Returns the parameters of `screenName` if it is open beside the caller's list pane. */
export function useOpenDetailParams<Name extends ScreenName>(screenName: Name) {
  const route = useContext(OpenDetailContext);
  return route?.name === screenName ? (route.params as StackParamList[Name]) : undefined;
}

export function useIsDetailOpen(screenName: ScreenName): boolean {
  return useContext(OpenDetailContext)?.name === screenName;
}
