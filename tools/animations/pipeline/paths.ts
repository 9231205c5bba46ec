import path from 'node:path';

const TOOL_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PROJECT_DIRECTORY = path.resolve(TOOL_DIRECTORY, '..', '..');
const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src', 'assets');

export const POSE_DIRECTORY = path.join(TOOL_DIRECTORY, 'poses');
export const WORKER_PATH = path.join(TOOL_DIRECTORY, 'renderWorker.ts');
export const STRIP_DIRECTORY = path.join(PROJECT_DIRECTORY, '.artifacts', 'animations');
export const CATALOG_PATH = path.join(
  PROJECT_DIRECTORY,
  'src',
  'data',
  'catalog',
  'exercises.json',
);
export const MEDIA_INDEX_PATH = path.join(ASSET_DIRECTORY, 'exerciseMedia.ts');

export type OutputPaths = { clip: string; poster: string; thumbnail: string; hash: string };

export function getOutputPaths(clipId: string): OutputPaths {
  return {
    clip: path.join(ASSET_DIRECTORY, 'animations', `${clipId}.mp4`),
    poster: path.join(ASSET_DIRECTORY, 'posters', `${clipId}.webp`),
    thumbnail: path.join(ASSET_DIRECTORY, 'thumbnails', `${clipId}.webp`),
    hash: path.join(TOOL_DIRECTORY, 'hashes', `${clipId}.sha256`),
  };
}
