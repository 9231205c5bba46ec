import { useContext, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { getCurrentStep } from '@/domain/player/playerState';
import { usePlayerState } from '@/screens/player/PlayerContext';
import { Screen } from '@/ui/Screen';
import { ThemeContext } from '@/ui/theme/ThemeContext';
import { CameraNotice } from './CameraNotice';
import { ExerciseView } from './ExerciseView';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { RestView } from './RestView';
import { StopRule } from './StopRule';

type PlayerViewProps = { onEndPress: () => void };

export function PlayerView({ onEndPress }: PlayerViewProps): ReactElement {
  const step = usePlayerState(getCurrentStep);
  const isPaused = usePlayerState((state) => state.isPaused);
  const mirrorStatus = usePlayerState((state) => state.mirrorStatus);
  const isMirrorOn = mirrorStatus === 'on';
  const hasNotice = mirrorStatus === 'denied' || mirrorStatus === 'failed';
  const isDark = useContext(ThemeContext) === 'dark';
  const lightSurface = step.kind === 'work' ? 'surface' : 'accent';

  return (
    <Screen
      surface={isDark ? 'background' : lightSurface}
      isScrollable={false}
      header={<PlayerHeader onEndPress={onEndPress} />}
      footer={
        <>
          {isPaused && <StopRule />}
          <PlayerControls />
        </>
      }
    >
      {/* The animation absorbs the free height; the body scrolls only when large text needs it. */}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, gap: 10, paddingHorizontal: 16 }}
      >
        {hasNotice && <CameraNotice reason={mirrorStatus} />}
        {step.kind === 'work' || isMirrorOn ? (
          <ExerciseView step={step} isMirrorOn={isMirrorOn} hasNotice={hasNotice} />
        ) : (
          <RestView step={step} kind={step.kind} hasNotice={hasNotice} />
        )}
      </ScrollView>
    </Screen>
  );
}
