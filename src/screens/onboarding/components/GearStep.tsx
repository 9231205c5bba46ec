import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GearPicker } from '@/components/GearPicker';
import type { Gear } from '@/domain/exercises/exercise';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { OnboardingHeader } from './OnboardingHeader';

type GearStepProps = {
  gear: Gear[];
  onChange: (gear: Gear[]) => void;
  onBack: () => void;
  onFinish: () => void;
};

export function GearStep({ gear, onChange, onBack, onFinish }: GearStepProps): ReactElement {
  const { t } = useTranslation();
  useAndroidBack(onBack);

  return (
    <Screen
      header={<OnboardingHeader stepNumber={3} onBack={onBack} />}
      footer={<Button label={t('onboarding.finish')} onPress={onFinish} />}
    >
      <ScreenTitle title={t('onboarding.gearTitle')} subtitle={t('onboarding.gearSubtitle')} />
      <GearPicker value={gear} onChange={onChange} />
    </Screen>
  );
}
