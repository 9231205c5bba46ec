import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Gear } from '@/domain/exercises/exercise';
import type { DurationMin } from '@/domain/workouts/workout';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Badges: undefined;
  Library: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Preview: { durationMin: DurationMin };
  /** An interrupted workout reopens with `isResumed`. */
  Player: { isResumed: boolean };
  Finish: { sessionId: string };
  Share: { sessionId: string };
  Challenges: undefined;
  SessionDetail: { sessionId: string };
  ExerciseDetail: { exerciseId: string; gear: Gear };
  EditProfile: undefined;
  EditGear: undefined;
  SafetyNotice: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;
