import type { LocalDate } from '@/domain/calendar/localDate';
import type { BlockType, Gear, Goal, Sport } from '@/domain/exercises/exercise';
import type { DurationMin } from '@/domain/workouts/workout';

export const EFFORT_LEVELS = [1, 2, 3, 4, 5] as const;
export type Effort = (typeof EFFORT_LEVELS)[number];

export const NOTE_MAX_LENGTH = 140;

export type SessionSlot = {
  exerciseId: string;
  blockType: BlockType;
  gear: Gear;
  isCompleted: boolean;
};

/** A workout that has ended and has no score or rating yet. */
export type SessionDraft = {
  id: string;
  workoutId: string;
  startedAt: string;
  endedAt: string;
  /** The date at `startedAt` in the time zone of that moment. It is never recomputed. */
  localDate: LocalDate;
  durationMin: DurationMin;
  sport: Sport;
  goal: Goal;
  /** Time spent in Player, pauses excluded. */
  activeSec: number;
  /** In play order. */
  slots: SessionSlot[];
  mirrorUsed: boolean;
};

export type ScoredSession = SessionDraft & {
  status: 'completed' | 'partial';
  completedItems: number;
  totalItems: number;
  /** The streak length that determined `bonusPercent`. */
  streakDays: number;
  basePoints: number;
  bonusPercent: number;
  /** Base points plus streak bonus. Challenge rewards are not included. */
  points: number;
};

export type SessionRating = {
  effort: Effort;
  note?: string;
};

export type Session = ScoredSession & SessionRating;
