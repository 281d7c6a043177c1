import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Each tab has its own stack of these routes. */
export type StackParamList = {
  Home: undefined;
  History: undefined;
  Favourites: undefined;
  Search: undefined;
  Scanner: undefined;
  CodeEntry: undefined;
  Medication: { cis: string; scannedCip13?: string };
  Leaflet: { cis: string };
  Settings: undefined;
  Glossary: undefined;
  Sources: undefined;
  About: undefined;
};

export type RouteName = keyof StackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParamList, Name>;

export type TabParamList = {
  HomeTab: NavigatorScreenParams<StackParamList> | undefined;
  HistoryTab: NavigatorScreenParams<StackParamList> | undefined;
  FavouritesTab: NavigatorScreenParams<StackParamList> | undefined;
};

export type TabName = keyof TabParamList;

const LIST_ROUTE_NAMES: readonly string[] = [
  'Home',
  'History',
  'Favourites',
  'Search',
] satisfies RouteName[];

/** In the split layout, list routes fill the left pane and all others the detail pane. */
export const isListRoute = (route: { name: string }): boolean =>
  LIST_ROUTE_NAMES.includes(route.name);
