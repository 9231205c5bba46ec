import { memo, useContext, useId, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { IconGlyph } from '@/ui/icons/IconGlyph';
import type { IconName } from '@/ui/icons/iconName';
import { ThemeContext } from '@/ui/theme/ThemeContext';
import { FONT_FAMILIES } from '@/ui/theme/typography';

import { Graphic } from './Graphic';
import {
  getMedalColors,
  LOCKED_MEDAL_COLORS,
  MEDAL_SHAPES,
  type MedalCategory,
  type MedalColors,
  type MedalTier,
} from './medalStyles';

const MIN_LABELED_SIZE = 64;
const LIT_HALF = 'M0 0H100L0 98z';
const GLINTS = 'M58 0h9L0 66v-9zM72 0h3L0 74v-3z';
const GLYPH_TRANSFORMS = {
  labeled: 'translate(31 26) scale(1.583)',
  unlabeled: 'translate(28 26) scale(1.833)',
};

type MedalProps = {
  category: MedalCategory;
  tier: MedalTier;
  icon: IconName;
  /** The number on the plate, which is hidden when `size` is under 64. */
  label?: string;
  isLocked?: boolean;
  size: number;
};

/** Memoized, because a medal has many shapes and its grid renders again after every save. */
export const Medal = memo(function Medal({
  category,
  tier,
  icon,
  label,
  isLocked = false,
  size,
}: MedalProps): ReactElement {
  const id = useId();
  const lockedColors = LOCKED_MEDAL_COLORS[useContext(ThemeContext)];
  const colors = isLocked ? lockedColors : getMedalColors(category, tier);
  const { rim, face, ribbons } = MEDAL_SHAPES[category];
  const hasLabel = label !== undefined && size >= MIN_LABELED_SIZE;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Graphic size={size} viewBoxSize={100}>
        <Defs>
          <ClipPath id={`${id}lit`}>
            <Path d={LIT_HALF} />
          </ClipPath>
          <ClipPath id={`${id}face`}>
            <Path d={face} />
          </ClipPath>
        </Defs>
        {ribbons !== undefined && <Path d={ribbons} fill={colors.ribbons} />}
        <G strokeLinejoin="round" strokeWidth={7} fill={colors.rimDark} stroke={colors.rimDark}>
          <Path d={rim} transform="translate(0 2.5)" />
          <Path d={rim} />
          <Path d={rim} fill={colors.rim} stroke={colors.rim} strokeWidth={5} />
          <G clipPath={`url(#${id}lit)`}>
            <Path d={rim} fill={colors.rimLight} stroke={colors.rimLight} strokeWidth={5} />
          </G>
          <Path d={face} fill={colors.face} strokeWidth={3.2} />
        </G>
        <G clipPath={`url(#${id}face)`}>
          <Path d={LIT_HALF} fill={colors.faceLight} />
          {!isLocked && <Path d={GLINTS} fill="white" opacity={0.16} />}
        </G>
        <G transform={hasLabel ? GLYPH_TRANSFORMS.labeled : GLYPH_TRANSFORMS.unlabeled}>
          {!isLocked && (
            <G transform="translate(0 1.2)" opacity={0.28}>
              <IconGlyph name={icon} fill="black" />
            </G>
          )}
          <IconGlyph name={icon} fill={colors.glyph} />
        </G>
      </Graphic>
      {hasLabel && <NumberPlate label={label} colors={colors} scale={size / 100} />}
    </View>
  );
});

type NumberPlateProps = { label: string; colors: MedalColors; scale: number };

function NumberPlate({ label, colors, scale }: NumberPlateProps): ReactElement {
  return (
    <View
      className="absolute items-center justify-center self-center"
      style={{
        top: 67 * scale,
        width: (22 + label.length * 9) * scale,
        height: 25 * scale,
        borderRadius: 9 * scale,
        borderWidth: 2 * scale,
        borderColor: colors.rimDark,
        backgroundColor: colors.rimLight,
      }}
    >
      <Text
        allowFontScaling={false}
        className="w-full text-center"
        style={{
          fontFamily: FONT_FAMILIES.display,
          fontSize: 20 * scale,
          lineHeight: 24 * scale,
          marginTop: -2.5 * scale,
          marginBottom: -0.5 * scale,
          color: colors.label,
        }}
      >
        {label}
      </Text>
    </View>
  );
}
