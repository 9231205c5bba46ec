import { getFrameTimes, type Clip, type LoadedClip } from '../rig/clip';
import { samplePose } from '../rig/samplePose';
import { fitLoopCamera } from './camera';
import { renderFrame, type Frame } from './renderFrame';

const KEY_PRECISION = 1e4;

/** Serializes with rounded numbers, so that floating-point noise does not change the result. */
export function serializeRounded(value: unknown): string {
  return JSON.stringify(value, (_, item: unknown) =>
    typeof item === 'number' ? Math.round(item * KEY_PRECISION) : item,
  );
}

function getPoseKey(clip: Clip, timeSec: number): string {
  return serializeRounded(samplePose(clip, timeSec));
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

  return getFrameTimes(clip).map(getFrame);
}
