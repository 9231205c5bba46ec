import type { TFunction } from 'i18next';
import type { PlayerStep } from '@/domain/player/playerState';

export function formatAmount(t: TFunction, { slot: { item } }: PlayerStep): string {
  return t(`amounts.${item.unit}`, { amount: item.amount });
}

export function formatPosition(t: TFunction, { slotIndex }: PlayerStep): string {
  return t(slotIndex === 0 ? 'player.firstUp' : 'player.nextUp');
}
