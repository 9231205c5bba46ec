import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { CUSTOM_ICONS, type CustomIcon } from './customIcons';
import type { IconName } from './iconName';
import { MDI_PATHS } from './mdiPaths';

type IconGlyphProps = { name: IconName; fill: string };

function isMdiIconName(name: IconName): name is keyof typeof MDI_PATHS {
  return name in MDI_PATHS;
}

/** An icon's shapes on a 24 × 24 grid, for use inside an `Svg`. */
export function IconGlyph({ name, fill }: IconGlyphProps): ReactElement {
  if (isMdiIconName(name)) {
    return <Path d={MDI_PATHS[name]} fill={fill} />;
  }
  const { fillPath, strokes, strokeTransform }: CustomIcon = CUSTOM_ICONS[name];
  return (
    <>
      <G
        fill="none"
        stroke={fill}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={strokeTransform}
      >
        {strokes.map((stroke) => (
          <Path key={stroke.d} {...stroke} />
        ))}
      </G>
      {fillPath !== undefined && <Path d={fillPath} fill={fill} />}
    </>
  );
}
