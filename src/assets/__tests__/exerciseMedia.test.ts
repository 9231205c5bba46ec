import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import { listExerciseForms } from '@/domain/exercises/exerciseForms';

const ASSETS_DIRECTORY = path.join(__dirname, '..');
const EXTENSIONS = { animations: 'mp4', posters: 'webp', thumbnails: 'webp' };
const MAX_TOTAL_BYTES = 8_000_000;
const CLIP_IDS = EXERCISES.flatMap(listExerciseForms).map((form) => form.animationAsset);

function listFiles(directory: string) {
  return readdirSync(path.join(ASSETS_DIRECTORY, directory)).map((name) => `${directory}/${name}`);
}

function hashFile(file: string) {
  return createHash('sha256')
    .update(readFileSync(path.join(ASSETS_DIRECTORY, file)))
    .digest('hex');
}

describe.each(Object.entries(EXTENSIONS))('the %s directory', (directory, extension) => {
  const expectedFiles = CLIP_IDS.map((id) => `${directory}/${id}.${extension}`);

  it('has a file for every exercise and variant, and no other', () => {
    expect(listFiles(directory).sort()).toEqual([...expectedFiles].sort());
  });

  it('has every file imported by the media index', () => {
    const indexSource = readFileSync(path.join(ASSETS_DIRECTORY, 'exerciseMedia.ts'), 'utf8');
    expect(expectedFiles.filter((file) => !indexSource.includes(`'./${file}'`))).toEqual([]);
  });

  it('has no file that is a copy of another', () => {
    expect(new Set(expectedFiles.map(hashFile)).size).toBe(expectedFiles.length);
  });
});

describe('the clips and stills', () => {
  it('total at most 8 MB', () => {
    const sizes = Object.keys(EXTENSIONS)
      .flatMap(listFiles)
      .map((file) => statSync(path.join(ASSETS_DIRECTORY, file)).size);
    expect(sizes.reduce((sum, size) => sum + size, 0)).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  });
});
