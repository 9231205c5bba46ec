// Usage: npm run animations:strips -- [ids] [--times 0,1.2] [--size <px>] [--azimuth <degrees>]
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { writeSheet } from './pipeline/encode';
import { loadClips } from './pipeline/loadClips';
import { STRIP_DIRECTORY } from './pipeline/paths';
import { fitLoopCamera, fitThumbnailCamera } from './renderer/camera';
import { renderFrame, type Frame } from './renderer/renderFrame';
import type { LoadedClip } from './rig/clip';

const FRAMES_PER_STRIP = 8;
const STRIPS_PER_SHEET = 6;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    times: { type: 'string' },
    size: { type: 'string', default: '220' },
    azimuth: { type: 'string' },
  },
});
const sizePx = Number(values.size);

function getStripTimes({ durationSec }: LoadedClip): number[] {
  if (values.times) return values.times.split(',').map((time) => Number(time) % durationSec);
  const stepSec = durationSec / FRAMES_PER_STRIP;
  return Array.from({ length: FRAMES_PER_STRIP }, (_, index) => index * stepSec);
}

/** Returns the frames in the loop's framing, followed by the thumbnail. */
function renderStrip(source: LoadedClip): Frame[] {
  const azimuth = Number(values.azimuth ?? source.camera.azimuth);
  const clip = { ...source, camera: { ...source.camera, azimuth } };
  const camera = fitLoopCamera(clip);
  const times = getStripTimes(clip);
  console.log(`${clip.id}: ${times.map((time) => time.toFixed(2)).join(' ')} thumbnail`);
  return [
    ...times.map((timeSec) => renderFrame(clip, timeSec, camera, sizePx)),
    renderFrame(clip, clip.thumbnailTimeSec, fitThumbnailCamera(clip), sizePx),
  ];
}

mkdirSync(STRIP_DIRECTORY, { recursive: true });
const clips = await loadClips(positionals);
clips.forEach((firstClip, index) => {
  if (index % STRIPS_PER_SHEET !== 0) return;
  const sheetPath = path.join(STRIP_DIRECTORY, `${firstClip.id}.png`);
  writeSheet(clips.slice(index, index + STRIPS_PER_SHEET).map(renderStrip), sizePx, sheetPath);
  console.log(`Wrote ${sheetPath}`);
});
