import type { SoundCue } from '@/services/services';

export type Note = { frequencyHz: number; startSec: number; durationSec: number };

/** Phone speakers are weak under 500 Hz, so every pitch is above it. */
const PITCHES_HZ = { C5: 523.25, E5: 659.26, G5: 783.99, C6: 1046.5, E6: 1318.51, G6: 1567.98 };

function createNote(pitch: keyof typeof PITCHES_HZ, startSec: number, durationSec: number): Note {
  return { frequencyHz: PITCHES_HZ[pitch], startSec, durationSec };
}

/** Each cue has its own contour: one note, rising, alternating, falling and a fanfare. */
export const CUE_SCORES: Record<SoundCue, Note[]> = {
  countdown: [createNote('G5', 0, 0.2)],
  start: [createNote('C6', 0, 0.2), createNote('G6', 0.1, 0.6)],
  'switch-sides': [
    createNote('E6', 0, 0.18),
    createNote('C6', 0.14, 0.18),
    createNote('E6', 0.38, 0.18),
    createNote('C6', 0.52, 0.3),
  ],
  rest: [createNote('G5', 0, 0.35), createNote('C5', 0.2, 0.7)],
  finish: [
    createNote('C5', 0, 0.3),
    createNote('E5', 0.13, 0.3),
    createNote('G5', 0.26, 0.3),
    createNote('C6', 0.42, 1),
    createNote('E6', 0.42, 1),
  ],
};
