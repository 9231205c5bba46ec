import type { Gear } from '@/domain/exercises/exercise';

/** Returns `gear` without bodyweight, which every athlete has. */
export function listEquipment(gear: readonly Gear[]): Gear[] {
  return gear.filter((item) => item !== 'bodyweight');
}
