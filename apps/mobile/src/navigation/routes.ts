import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountRoutes } from '../features/accounts/routes';
import type { CommunityRoutes } from '../features/community/routes';
import type { HorseRoutes } from '../features/horses/routes';
import type { ImportRoutes } from '../features/imports/routes';
import type { PlanRoutes } from '../features/plans/routes';
import type { RecordingRoutes } from '../features/recording/routes';
import type { SessionRoutes } from '../features/sessions/routes';
import type { SharingRoutes } from '../features/sharing/routes';
import type { StatsRoutes } from '../features/stats/routes';

export type TabRoutes = {
  Timeline: undefined;
  Plans: { date: string } | undefined;
  Horses: undefined;
  Community: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  CommunityRoutes &
  HorseRoutes &
  ImportRoutes &
  PlanRoutes &
  RecordingRoutes &
  SessionRoutes &
  SharingRoutes &
  StatsRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export const Stack = createNativeStackNavigator<RootRoutes>();

/** For screens and their components. Effects outside the navigator use useRootNavigation. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
