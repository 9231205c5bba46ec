// Usage: npm run animations:render -- [ids] [--force] [--jobs <count>]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { isClipCurrent } from './pipeline/clipHash';
import { loadClips } from './pipeline/loadClips';
import { WORKER_PATH } from './pipeline/paths';
import { writeMediaIndex } from './pipeline/writeMediaIndex';
import type { LoadedClip } from './rig/clip';

async function renderQueue(queue: LoadedClip[]): Promise<void> {
  for (let clip = queue.shift(); clip; clip = queue.shift()) {
    const worker = fork(WORKER_PATH, [clip.exerciseId, clip.id]);
    await once(worker, 'exit');
    if (worker.exitCode !== 0) {
      console.error(`${clip.id}: the render worker failed`);
      process.exitCode = 1;
    }
  }
}

async function renderClips(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { force: { type: 'boolean', default: false }, jobs: { type: 'string' } },
  });
  const jobCount = Number(values.jobs ?? availableParallelism());
  if (!Number.isInteger(jobCount) || jobCount < 1) {
    throw new RangeError(`--jobs must be a positive integer, received ${String(values.jobs)}`);
  }
  const clips = await loadClips(positionals);
  const queue = clips.filter((clip) => values.force || !isClipCurrent(clip));
  console.log(`Rendering ${String(queue.length)} of ${String(clips.length)} clips`);
  await Promise.all(Array.from({ length: jobCount }, () => renderQueue(queue)));
  await writeMediaIndex();
}

await renderClips();
