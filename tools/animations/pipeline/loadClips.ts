import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Clip, ExerciseAnimation, LoadedClip } from '../rig/clip';
import { isSameTime } from '../rig/samplePose';
import { CATALOG_PATH, POSE_DIRECTORY } from './paths';

type CatalogExercise = {
  id: string;
  animationAsset: string;
  variants?: { animationAsset: string }[];
};

type PoseModule = { ANIMATION: ExerciseAnimation };

export type ClipReference = { id: string; exerciseId: string };

export function listCatalogClips(): ClipReference[] {
  const exercises = JSON.parse(readFileSync(CATALOG_PATH, 'utf8')) as CatalogExercise[];
  return exercises.flatMap((exercise) =>
    [exercise, ...(exercise.variants ?? [])].map((form) => ({
      id: form.animationAsset,
      exerciseId: exercise.id,
    })),
  );
}

function validateTimes(id: string, { keyframes, durationSec, flights = [] }: Clip): void {
  if (keyframes[0]?.[0] !== 0) throw new Error(`${id}: keyframes[0] must be at time 0`);
  for (const [timeSec] of keyframes) {
    if (timeSec < 0 || timeSec > durationSec || isSameTime(timeSec, durationSec)) {
      throw new Error(`${id}: key time ${String(timeSec)} must be in [0, durationSec)`);
    }
  }
  for (const timeSec of flights.flat()) {
    if (!keyframes.some(([keySec, pose]) => pose.pelvis && isSameTime(keySec, timeSec))) {
      throw new Error(`${id}: flight time ${String(timeSec)} has no pelvis key`);
    }
  }
}

/** Loads only this exercise's pose file. Returns undefined if the clip is not defined. */
export async function loadClip({ id, exerciseId }: ClipReference): Promise<LoadedClip | undefined> {
  const posePath = path.join(POSE_DIRECTORY, `${exerciseId}.ts`);
  if (!existsSync(posePath)) return undefined;
  const { ANIMATION } = (await import(pathToFileURL(posePath).href)) as PoseModule;
  const clip = ANIMATION.clips[id];
  if (!clip) return undefined;
  validateTimes(id, clip);
  return { ...clip, id, exerciseId, athlete: ANIMATION.athlete };
}

/** An exercise ID selects its variants too, unless it is written as `<exerciseId>:base`. */
function selectClips(selectors: string[]): ClipReference[] {
  const references = listCatalogClips();
  if (selectors.length === 0) return references;
  const selected = selectors.flatMap((selector) => {
    const matches = references.filter(({ id, exerciseId }) =>
      [id, exerciseId, `${id}:base`].includes(selector),
    );
    if (matches.length === 0) throw new Error(`The catalog has no clip or exercise "${selector}"`);
    return matches;
  });
  return [...new Set(selected)];
}

/** Loads the selected clips. Each one without a pose is reported and fails the process. */
export async function loadClips(selectors: string[]): Promise<LoadedClip[]> {
  const clips: LoadedClip[] = [];
  for (const reference of selectClips(selectors)) {
    const clip = await loadClip(reference);
    if (clip) {
      clips.push(clip);
    } else {
      console.error(`${reference.id}: not defined in poses/${reference.exerciseId}.ts`);
      process.exitCode = 1;
    }
  }
  return clips;
}
