import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { SessionOutcome } from '@/domain/sessions/calculateSessionOutcome';
import type { Effort } from '@/domain/sessions/session';
import { useSaveSession } from '@/hooks/operationHooks';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useServices } from '@/hooks/useServices';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Screen } from '@/ui/Screen';
import { useRatingScroll } from '../useRatingScroll';
import { EarnedRewards } from './EarnedRewards';
import { PointsCard } from './PointsCard';
import { RatingCard } from './RatingCard';

// The streak reads every session, which typing the note must not repeat.
const MemoizedEarnedRewards = memo(EarnedRewards);

type SummaryProps = { outcome: SessionOutcome; onShare: () => void; onDone: () => void };

export function Summary({ outcome, onShare, onDone }: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const saveSession = useSaveSession();
  const { scrollRef, onCardLayout, scrollToCard } = useRatingScroll();
  const [effort, setEffort] = useState<Effort>();
  const [note, setNote] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);

  function submitRating(onSaved: () => void): void {
    Keyboard.dismiss();
    if (effort === undefined) {
      setRejectionCount(rejectionCount + 1);
      scrollToCard();
      haptics.playEffect('error');
      AccessibilityInfo.announceForAccessibility(t('finish.effort.missing'));
      return;
    }
    saveSession(outcome.session.id, { effort, note: note.trim() || undefined });
    onSaved();
  }

  useAndroidBack(() => submitRating(onDone));

  return (
    <Screen
      scrollRef={scrollRef}
      hasFooterSurface
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            icon="tray-arrow-up"
            label={t('share.title')}
            className="grow"
            onPress={() => submitRating(onShare)}
          />
          <Button
            label={t('finish.done')}
            className="grow-8"
            onPress={() => submitRating(onDone)}
          />
        </ButtonRow>
      }
    >
      <PointsCard outcome={outcome} />
      <RatingCard
        effort={effort}
        note={note}
        rejectionCount={rejectionCount}
        onEffortChange={setEffort}
        onNoteChange={setNote}
        onLayout={onCardLayout}
      />
      <MemoizedEarnedRewards outcome={outcome} />
    </Screen>
  );
}
