import type { ReactElement } from 'react';
import type { Badge } from '@/domain/badges/badge';
import { Medal } from '@/ui/art/Medal';
import { isIconName } from '@/ui/icons/iconName';

type BadgeMedalProps = { badge: Badge; size: number; isLocked?: boolean };

export function BadgeMedal({ badge, size, isLocked }: BadgeMedalProps): ReactElement {
  const { id, category, tier, icon, threshold } = badge;
  if (!isIconName(icon)) {
    throw new Error(`Badge "${id}" uses icon "${icon}", which is not bundled`);
  }
  return (
    <Medal
      category={category}
      tier={tier}
      icon={icon}
      label={String(threshold)}
      isLocked={isLocked}
      size={size}
    />
  );
}
