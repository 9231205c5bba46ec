import type { TFunction } from 'i18next';
import type { Gear } from '@/domain/exercises/exercise';

export function getGearLabel(gear: Gear, t: TFunction): string {
  return gear === 'bodyweight' ? t('library.noGear') : t(`gear.${gear}`);
}
