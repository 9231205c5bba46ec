import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LogoMark } from '@/ui/art/LogoMark';
import { NavigationBar } from '@/ui/NavigationBar';
import { StepIndicator } from '@/ui/StepIndicator';
import { Text } from '@/ui/Text';

const STEP_COUNT = 3;

type OnboardingHeaderProps = { stepNumber: number; onBack?: () => void };

export function OnboardingHeader({ stepNumber, onBack }: OnboardingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const position = { stepNumber, stepCount: STEP_COUNT };

  return (
    <NavigationBar
      back={onBack && { label: t('actions.back'), onPress: onBack }}
      leading={
        <View className="size-10 items-center justify-center rounded-[9px] bg-accent">
          <LogoMark size={27} color="onAccent" />
        </View>
      }
      center={<StepIndicator {...position} label={t('onboarding.stepLabel', position)} />}
      trailing={
        <Text aria-hidden variant="label" color="secondary" maxFontSizeMultiplier={1.2}>
          {t('onboarding.step', position)}
        </Text>
      }
    />
  );
}
