import type { Keyframe } from '../rig/clip';
import type { Point } from '../rig/pose';
import { createStep, type Step } from './keyframes';

export type HandStep = Omit<Step, 'from' | 'to'> & { from: Point; to: Point };

/** Returns the keys of one planted hand's step, along the same path as a foot's step. */
export function createHandStep({ from, to, ...step }: HandStep): Keyframe[] {
  const footKeys = createStep({ ...step, from: [...from, 0, 0], to: [...to, 0, 0] });
  return footKeys.map(([timeSec, pose]) => [
    timeSec,
    { [`hand${step.side}`]: pose[`foot${step.side}`]?.slice(0, 3) },
  ]);
}
