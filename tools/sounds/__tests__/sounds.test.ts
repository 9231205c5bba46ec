import { readFileSync } from 'node:fs';
import { CUE_SCORES } from '../cueScores';
import { synthesizeWav } from '../synthesizeWav';

describe.each(Object.entries(CUE_SCORES))('the bundled %s sound', (cue, notes) => {
  const file = readFileSync(`src/assets/sounds/${cue}.wav`);

  it('equals the output of the generator', () => {
    expect(file.equals(synthesizeWav(notes))).toBe(true);
  });

  it('lasts at least 1 s', () => {
    const dataByteCount = file.readUInt32LE(40);
    const bytesPerSecond = file.readUInt32LE(28);

    expect(dataByteCount / bytesPerSecond).toBeGreaterThanOrEqual(1);
  });

  it('reaches a quarter of full scale within 50 ms', () => {
    const sampleCount = Math.floor(file.readUInt32LE(24) * 0.05);
    const samples = Array.from({ length: sampleCount }, (_, index) =>
      file.readInt16LE(44 + index * 2),
    );

    expect(Math.max(...samples)).toBeGreaterThan(0x7fff / 4);
  });
});
