import { buildFigure } from '../model/buildFigure';
import { getFrameTimes, type CheckName, type LoadedClip } from '../rig/clip';
import { measureFloor, measureLimbOverlap, measurePropOverlap } from './measureContacts';
import { measureBalance, measureSide } from './measureJoints';
import { DEFAULT_LIMITS, type Measurement } from './measurement';

export type CheckResult = Measurement & { timeSec: number; limit: number };

/** Returns each check's worst measurement over all frames, including the loop's seam. */
export function checkClip(clip: LoadedClip): CheckResult[] {
  const limits = { ...DEFAULT_LIMITS, ...clip.checkLimits };
  const isStatic = !clip.mat && !clip.flights;
  const worstResults = new Map<CheckName, CheckResult>();
  const times = getFrameTimes(clip);
  let previous = buildFigure(clip, times.at(-1) ?? 0).skeleton;

  for (const timeSec of times) {
    const figure = buildFigure(clip, timeSec);
    const { skeleton } = figure;
    const measurements = [
      ...measureSide(skeleton.sides[0], previous.sides[0]),
      ...measureSide(skeleton.sides[1], previous.sides[1]),
      ...(isStatic ? measureBalance(skeleton) : []),
      ...measureFloor(figure),
      ...measureLimbOverlap(figure),
      ...measurePropOverlap(figure),
    ];
    for (const measurement of measurements) {
      const { check, value } = measurement;
      if (Number.isNaN(value) || value > (worstResults.get(check)?.value ?? -Infinity)) {
        worstResults.set(check, { ...measurement, timeSec, limit: limits[check] });
      }
    }
    previous = skeleton;
  }
  return [...worstResults.values()];
}

export function isWithinLimit(result: CheckResult): boolean {
  return result.value <= result.limit;
}
