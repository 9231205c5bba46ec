import { useCallback } from 'react';
import { flushUnsavedChanges } from '@/application/commitChanges';
import { completeOnboarding } from '@/application/completeOnboarding';
import type { Runtime } from '@/application/createRuntime';
import { deleteSession } from '@/application/deleteSession';
import { discardWorkout } from '@/application/discardWorkout';
import { endInterruptedWorkout } from '@/application/endInterruptedWorkout';
import { eraseAllData } from '@/application/eraseAllData';
import { saveSession } from '@/application/saveSession';
import { setSoundEnabled } from '@/application/setSoundEnabled';
import { setTodaySetup } from '@/application/setTodaySetup';
import { startWorkout } from '@/application/startWorkout';
import { updateProfile } from '@/application/updateProfile';
import { useRuntime } from './RuntimeContext';

function createOperationHook<Arguments extends unknown[], Result>(
  operation: (runtime: Runtime, ...operationArguments: Arguments) => Result,
): () => (...operationArguments: Arguments) => Result {
  return function useOperation() {
    const runtime = useRuntime();
    return useCallback(
      (...operationArguments) => operation(runtime, ...operationArguments),
      [runtime],
    );
  };
}

export const useCompleteOnboarding = createOperationHook(completeOnboarding);
export const useDeleteSession = createOperationHook(deleteSession);
export const useDiscardWorkout = createOperationHook(discardWorkout);
export const useEndInterruptedWorkout = createOperationHook(endInterruptedWorkout);
export const useEraseAllData = createOperationHook(eraseAllData);
export const useFlushUnsavedChanges = createOperationHook(flushUnsavedChanges);
export const useSaveSession = createOperationHook(saveSession);
export const useSetSoundEnabled = createOperationHook(setSoundEnabled);
export const useSetTodaySetup = createOperationHook(setTodaySetup);
export const useStartWorkout = createOperationHook(startWorkout);
export const useUpdateProfile = createOperationHook(updateProfile);
