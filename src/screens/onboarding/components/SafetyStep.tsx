import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyNotice } from '@/components/SafetyNotice';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { Screen } from '@/ui/Screen';
import { OnboardingHeader } from './OnboardingHeader';

type SafetyStepProps = {
  isAccepted: boolean;
  onAcceptedChange: (isAccepted: boolean) => void;
  onContinue: () => void;
};

export function SafetyStep({
  isAccepted,
  onAcceptedChange,
  onContinue,
}: SafetyStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<OnboardingHeader stepNumber={1} />}
      footer={
        <>
          <CheckboxRow
            label={t('onboarding.understand')}
            isChecked={isAccepted}
            onChange={onAcceptedChange}
          />
          <Button label={t('actions.continue')} isDisabled={!isAccepted} onPress={onContinue} />
        </>
      }
    >
      <SafetyNotice />
    </Screen>
  );
}
