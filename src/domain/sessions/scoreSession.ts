import type { LocalDate } from '@/domain/calendar/localDate';
import { calculateSessionPoints } from '@/domain/points/calculateSessionPoints';
import { calculateStreak } from '@/domain/streaks/calculateStreak';
import { countCompletedSlots } from './countCompletedSlots';
import { isQualifying } from './qualification';
import type { ScoredSession, SessionDraft } from './session';

/** `qualifyingDates` are those of the other sessions, and may be later than `draft.localDate`. */
export function scoreSession(
  draft: SessionDraft,
  qualifyingDates: readonly LocalDate[],
): ScoredSession {
  const totalItems = draft.slots.length;
  const completedItems = countCompletedSlots(draft.slots);
  const streakDates = isQualifying({ completedItems, totalItems })
    ? [...qualifyingDates, draft.localDate]
    : qualifyingDates;
  const streakDays = calculateStreak(streakDates, draft.localDate).currentStreak;
  const { basePoints, bonusPercent, totalPoints } = calculateSessionPoints({
    durationMin: draft.durationMin,
    completedItems,
    totalItems,
    streakDays,
  });
  return {
    ...draft,
    status: completedItems === totalItems ? 'completed' : 'partial',
    completedItems,
    totalItems,
    streakDays,
    basePoints,
    bonusPercent,
    points: totalPoints,
  };
}
