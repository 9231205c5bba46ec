import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import type { ActiveWorkout } from '@/domain/player/activeWorkout';
import { useRuntime } from '@/hooks/RuntimeContext';
import { useAppStore } from '@/hooks/useAppStore';
import { ChallengesScreen } from '@/screens/challenges/ChallengesScreen';
import { ExerciseDetailScreen } from '@/screens/exercise-detail/ExerciseDetailScreen';
import { FinishScreen } from '@/screens/finish/FinishScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PlayerScreen } from '@/screens/player/PlayerScreen';
import { PreviewScreen } from '@/screens/preview/PreviewScreen';
import { SessionDetailScreen } from '@/screens/session-detail/SessionDetailScreen';
import { EditGearScreen } from '@/screens/settings/EditGearScreen';
import { EditProfileScreen } from '@/screens/settings/EditProfileScreen';
import { SafetyNoticeScreen } from '@/screens/settings/SafetyNoticeScreen';
import { ShareScreen } from '@/screens/share/ShareScreen';
import { useThemeColors } from '@/ui/theme/useThemeColors';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A workout that only lacks its rating reopens on Finish. */
function getInitialState(activeWorkout: ActiveWorkout | undefined): InitialState | undefined {
  if (!activeWorkout?.progress.hasEnded) {
    return undefined;
  }
  const finishRoute = { name: 'Finish', params: { sessionId: activeWorkout.sessionId } };
  return { routes: [{ name: 'Tabs' }, finishRoute] };
}

export function AppNavigator(): ReactElement {
  const { store } = useRuntime();
  const hasProfile = useAppStore((state) => state.profile !== undefined);
  const [initialState] = useState(() => getInitialState(store.getState().activeWorkout));
  const { background } = useThemeColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {hasProfile ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Preview" component={PreviewScreen} />
              <Stack.Screen
                name="Player"
                component={PlayerScreen}
                options={{ fullScreenGestureEnabled: false }}
              />
              <Stack.Screen
                name="Finish"
                component={FinishScreen}
                options={{ gestureEnabled: false, animation: 'fade' }}
              />
              <Stack.Screen
                name="Share"
                component={ShareScreen}
                options={{ animation: 'fade_from_bottom' }}
              />
              <Stack.Screen name="Challenges" component={ChallengesScreen} />
              <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
              <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
              <Stack.Screen name="EditProfile" component={EditProfileScreen} />
              <Stack.Screen name="EditGear" component={EditGearScreen} />
              <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
