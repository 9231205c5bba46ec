import { writeFileSync } from 'node:fs';
import { CUE_SCORES } from './cueScores';
import { synthesizeWav } from './synthesizeWav';

for (const [cue, notes] of Object.entries(CUE_SCORES)) {
  writeFileSync(`src/assets/sounds/${cue}.wav`, synthesizeWav(notes));
}
