// Usage: npm run animations:check -- [ids] [--verbose] [--joints <timeSec>]
import { parseArgs } from 'node:util';

import { checkClip, isWithinLimit, type CheckResult } from './checks/checkClip';
import { loadClips } from './pipeline/loadClips';
import type { LoadedClip } from './rig/clip';
import { samplePose } from './rig/samplePose';
import { solveSkeleton } from './rig/skeleton';

function formatResult(result: CheckResult): string {
  const { check, value, limit, subject, timeSec } = result;
  const status = isWithinLimit(result) ? 'ok  ' : 'FAIL';
  const location = `${subject} at ${timeSec.toFixed(2)} s`;
  return `  ${status} ${check} ${value.toFixed(1)} (limit ${String(limit)}): ${location}`;
}

function printJoints(clip: LoadedClip, timeSec: number): void {
  const { pelvis, head, sides } = solveSkeleton(samplePose(clip, timeSec));
  const limbJoints = sides.flatMap(
    ({ name, shoulder, elbow, hand, gripPoint, knee, ankle, foot }) =>
      Object.entries({
        shoulder,
        elbow,
        wrist: hand.origin,
        gripPoint,
        knee,
        ankle,
        foot: foot.origin,
      }).map(([joint, position]) => [joint + name, position] as const),
  );
  const trunkJoints = Object.entries({ pelvis: pelvis.origin, head: head.origin });
  for (const [joint, position] of [...trunkJoints, ...limbJoints]) {
    const coordinates = position.toArray().map((value) => value.toFixed(3));
    console.log(`  ${joint} [${coordinates.join(', ')}]`);
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { verbose: { type: 'boolean', default: false }, joints: { type: 'string' } },
});

for (const clip of await loadClips(positionals)) {
  const results = checkClip(clip);
  const failures = results.filter((result) => !isWithinLimit(result));
  console.log(`${clip.id}: ${failures.length === 0 ? 'passed' : 'failed'}`);
  for (const result of values.verbose ? results : failures) console.log(formatResult(result));
  if (values.joints) printJoints(clip, Number(values.joints));
  if (failures.length > 0) process.exitCode = 1;
}
