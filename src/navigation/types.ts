import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { InvoiceStatus } from '../api/schema';
import type { LocalDate } from '../domain/dates';
import type { SignedInRoutes } from './routes';
import type { AuthRoutes } from './routes/authRoutes';

export type ClaimTabRoutes = Record<InvoiceStatus, undefined>;

export type TabRoutes = {
  Today: { date?: LocalDate } | undefined;
  Patients: undefined;
  Claims: NavigatorScreenParams<ClaimTabRoutes> | undefined;
  More: undefined;
};

export type RootRoutes = AuthRoutes &
  SignedInRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

/** The component of each route of an area. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
