import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ProfileForm } from '@/components/ProfileForm';
import { parseProfileDraft, type ProfileDraft } from '@/domain/profile/profileDraft';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useServices } from '@/hooks/useServices';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { OnboardingHeader } from './OnboardingHeader';

type ProfileStepProps = {
  draft: ProfileDraft;
  onChange: (draft: ProfileDraft) => void;
  onBack: () => void;
  onContinue: () => void;
};

export function ProfileStep({
  draft,
  onChange,
  onBack,
  onContinue,
}: ProfileStepProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  useAndroidBack(onBack);

  function submit(): void {
    if (parseProfileDraft(draft)) {
      onContinue();
      return;
    }
    setShowsErrors(true);
    haptics.playEffect('error');
    // The goal is the only field that is below the fold on a small phone.
    if (draft.ageBand && draft.sport) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen
      gap={13}
      scrollRef={scrollRef}
      header={<OnboardingHeader stepNumber={2} onBack={onBack} />}
      footer={<Button label={t('actions.continue')} onPress={submit} />}
    >
      <ScreenTitle title={t('onboarding.profileTitle')} />
      <ProfileForm draft={draft} onChange={onChange} showsErrors={showsErrors} />
    </Screen>
  );
}
