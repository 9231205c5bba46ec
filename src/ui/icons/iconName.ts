import { CUSTOM_ICONS } from './customIcons';
import { MDI_PATHS } from './mdiPaths';

export type IconName = keyof typeof MDI_PATHS | keyof typeof CUSTOM_ICONS;

/** Narrows an icon name that comes from bundled JSON. */
export function isIconName(name: string): name is IconName {
  return name in MDI_PATHS || name in CUSTOM_ICONS;
}
