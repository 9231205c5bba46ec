import { getFrameTimes, type Clip, type LoadedClip } from '../rig/clip';
import { samplePose } from '../rig/samplePose';
import { fitLoopCamera } from './camera';
import { CHANNEL_COUNT, renderFrame, type Frame } from './renderFrame';

const DISSOLVE_FRAME_COUNT = 4;
const KEY_PRECISION = 1e4;

/** Serializes with rounded numbers, so that floating-point noise does not change the result. */
export function serializeRounded(value: unknown): string {
  return JSON.stringify(value, (_, item: unknown) =>
    typeof item === 'number' ? Math.round(item * KEY_PRECISION) : item,
  );
}

export function getPoseKey(clip: Clip, timeSec: number): string {
  return serializeRounded(samplePose(clip, timeSec));
}

function mirrorFrame(frame: Frame, sizePx: number): Frame {
  const mirrored = new Uint8ClampedArray(frame.length);
  for (let pixel = 0; pixel < sizePx * sizePx; pixel++) {
    const source = pixel + sizePx - 1 - 2 * (pixel % sizePx);
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      mirrored[pixel * CHANNEL_COUNT + channel] = frame[source * CHANNEL_COUNT + channel] ?? 0;
    }
  }
  return mirrored;
}

function createDissolve(from: Frame, to: Frame): Frame[] {
  return Array.from({ length: DISSOLVE_FRAME_COUNT }, (_, index) => {
    const weight = (index + 1) / (DISSOLVE_FRAME_COUNT + 1);
    return from.map((value, offset) => value * (1 - weight) + (to[offset] ?? 0) * weight);
  });
}

/** Returns every frame of the video. Identical poses are rendered once. */
export function renderLoop(clip: LoadedClip, sizePx: number): Frame[] {
  const camera = fitLoopCamera(clip);
  const framesByPose = new Map<string, Frame>();
  const getFrame = (timeSec: number): Frame => {
    const poseKey = getPoseKey(clip, timeSec);
    const frame = framesByPose.get(poseKey) ?? renderFrame(clip, timeSec, camera, sizePx);
    framesByPose.set(poseKey, frame);
    return frame;
  };

  const frames = getFrameTimes(clip).map(getFrame);
  if (!clip.switchesSides) return frames;
  const dissolve = createDissolve(getFrame(0), mirrorFrame(getFrame(0), sizePx));
  const firstSide = [...frames, ...dissolve];
  return [...firstSide, ...firstSide.map((frame) => mirrorFrame(frame, sizePx))];
}
