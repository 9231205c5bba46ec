import type { Note } from './cueScores';

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
/** Some phones drop a clip that is shorter than their audio buffer. */
const MIN_DURATION_SEC = 1;
const PEAK_AMPLITUDE = 0.85 * 0x7fff;
const ATTACK_SEC = 0.006;
/** The fundamental and two overtones, which keep a cue audible over music. */
const HARMONIC_GAINS = [1, 0.35, 0.12];

/** The envelope starts and ends at 0, so that a note does not click. */
function sampleNote({ frequencyHz, startSec, durationSec }: Note, timeSec: number): number {
  const ageSec = timeSec - startSec;
  if (ageSec < 0 || ageSec >= durationSec) {
    return 0;
  }
  const envelope = Math.min(1, ageSec / ATTACK_SEC) * (1 - ageSec / durationSec) ** 2;
  const phase = 2 * Math.PI * frequencyHz * ageSec;
  const tone = HARMONIC_GAINS.reduce(
    (sum, gain, index) => sum + gain * Math.sin(phase * (index + 1)),
    0,
  );
  return envelope * tone;
}

function createHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

/** Returns a normalized 16-bit mono WAV file, padded with silence to `MIN_DURATION_SEC`. */
export function synthesizeWav(notes: Note[]): Buffer {
  const endTimesSec = notes.map((note) => note.startSec + note.durationSec);
  const sampleCount = Math.ceil(Math.max(MIN_DURATION_SEC, ...endTimesSec) * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    notes.reduce((sum, note) => sum + sampleNote(note, index / SAMPLE_RATE_HZ), 0),
  );
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);

  const data = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE), index * BYTES_PER_SAMPLE);
  });
  return Buffer.concat([createHeader(data.length), data]);
}
