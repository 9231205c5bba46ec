import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useServices } from '@/hooks/useServices';
import { Confetti } from '@/ui/art/Confetti';
import { Rays } from '@/ui/art/Rays';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

const STYLES = {
  accent: { rayColor: 'accentRay', buttonVariant: 'ink' },
  inverse: { rayColor: 'inkRay', buttonVariant: 'primary' },
} as const;

type RewardStageProps = {
  surface: keyof typeof STYLES;
  buttonLabel: string;
  onContinue: () => void;
  children: ReactNode;
};

/** A full-screen moment with rays, confetti and one button. */
export function RewardStage({
  surface,
  buttonLabel,
  onContinue,
  children,
}: RewardStageProps): ReactElement {
  const { haptics } = useServices();
  const { height } = useWindowDimensions();
  const { rayColor, buttonVariant } = STYLES[surface];

  useAndroidBack(onContinue);
  useEffect(() => haptics.playEffect('success'), [haptics]);

  return (
    <Screen
      surface={surface}
      backdrop={
        <>
          <Rays color={rayColor} centerY={height / 3} />
          <Confetti />
        </>
      }
      footer={<Button variant={buttonVariant} label={buttonLabel} onPress={onContinue} />}
    >
      <View className="grow items-center justify-evenly gap-3">{children}</View>
    </Screen>
  );
}
