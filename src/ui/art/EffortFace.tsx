import type { ReactElement } from 'react';
import { Circle, G, Path, type PathProps } from 'react-native-svg';

import { PALETTE } from '@/ui/theme/palette';

import { Graphic } from './Graphic';

const { ink, white, streak } = PALETTE.light;

const EYES = {
  d: 'M17 17.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5zM31 17.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z',
  fill: ink,
  stroke: 'none',
};
const RIGHT_SWEAT_DROP = {
  d: 'M41 5c3 4 4.5 6 4.5 8a4.5 4.5 0 0 1-9 0c0-2 1.5-4 4.5-8z',
  fill: '#9AD4FF',
  strokeWidth: 1.8,
};
const LEFT_SWEAT_DROP = { ...RIGHT_SWEAT_DROP, transform: 'translate(-34.5 2)' };

type EffortLevel = 1 | 2 | 3 | 4 | 5;

const FACES: Record<EffortLevel, { fill: string; features: PathProps[] }> = {
  1: {
    fill: '#FFF4C2',
    features: [
      { d: 'M13.5 21q3.5-5 7 0M27.5 21q3.5-5 7 0' },
      { d: 'M15.5 27.5h17a8.5 8.5 0 0 1-17 0z', fill: ink },
    ],
  },
  2: { fill: '#FFE788', features: [EYES, { d: 'M16 28.5q8 8 16 0' }] },
  3: { fill: '#FFD34F', features: [EYES, { d: 'M18 31q6 2.5 12 0' }, RIGHT_SWEAT_DROP] },
  4: {
    fill: '#FFB45E',
    features: [
      EYES,
      { d: 'M13.5 14.5l6.5 .8M34.5 14.5l-6.5 .8', strokeWidth: 2.2 },
      { d: 'M15.5 28.5h17q0 7.5-8.5 7.5t-8.5-7.5z', fill: white, strokeWidth: 2.2 },
      { d: 'M21.3 29v6M26.7 29v6', strokeWidth: 1.3 },
      RIGHT_SWEAT_DROP,
    ],
  },
  5: {
    fill: '#FF9A73',
    features: [
      { d: 'M14 16l6 3.5-6 3.5M34 16l-6 3.5 6 3.5' },
      { d: 'M19.5 30v4a4.5 4.5 0 0 0 9 0v-4z', fill: streak, strokeWidth: 2.2 },
      { d: 'M15 28.5q9 3 18 0' },
      RIGHT_SWEAT_DROP,
      LEFT_SWEAT_DROP,
    ],
  },
};

type EffortFaceProps = { level: EffortLevel; size: number };

export function EffortFace({ level, size }: EffortFaceProps): ReactElement {
  const { fill, features } = FACES[level];
  return (
    <Graphic size={size} viewBoxSize={48}>
      <G fill="none" stroke={ink} strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={24} cy={24} r={21} fill={fill} />
        {features.map((feature, index) => (
          <Path key={index} {...feature} />
        ))}
      </G>
    </Graphic>
  );
}
