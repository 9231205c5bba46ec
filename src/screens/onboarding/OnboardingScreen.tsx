import { useState, type ReactElement } from 'react';
import type { Gear } from '@/domain/exercises/exercise';
import { parseProfileDraft, type ProfileDraft } from '@/domain/profile/profileDraft';
import { useCompleteOnboarding } from '@/hooks/operationHooks';
import { useServices } from '@/hooks/useServices';
import { GearStep } from './components/GearStep';
import { ProfileStep } from './components/ProfileStep';
import { SafetyStep } from './components/SafetyStep';

export function OnboardingScreen(): ReactElement {
  const { clock } = useServices();
  const completeOnboarding = useCompleteOnboarding();
  const [step, setStep] = useState<'safety' | 'profile' | 'gear'>('safety');
  const [safetyAcceptedAt, setSafetyAcceptedAt] = useState<string>();
  const [draft, setDraft] = useState<ProfileDraft>({});
  const [gear, setGear] = useState<Gear[]>(['bodyweight']);
  const details = parseProfileDraft(draft);

  if (step === 'safety' || safetyAcceptedAt === undefined) {
    return (
      <SafetyStep
        isAccepted={safetyAcceptedAt !== undefined}
        onAcceptedChange={(isAccepted) =>
          setSafetyAcceptedAt(isAccepted ? clock.getDate().toISOString() : undefined)
        }
        onContinue={() => setStep('profile')}
      />
    );
  }
  if (step === 'profile' || !details) {
    return (
      <ProfileStep
        draft={draft}
        onChange={setDraft}
        onBack={() => setStep('safety')}
        onContinue={() => setStep('gear')}
      />
    );
  }
  return (
    <GearStep
      gear={gear}
      onChange={setGear}
      onBack={() => setStep('profile')}
      onFinish={() => completeOnboarding({ ...details, gear }, safetyAcceptedAt)}
    />
  );
}
