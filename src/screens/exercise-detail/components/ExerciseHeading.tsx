import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLOCK_COLORS } from '@/components/blockColors';
import { BLOCK_ICONS, GEAR_ICONS } from '@/components/icons';
import type { ExerciseForm } from '@/domain/exercises/exerciseForms';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

type ExerciseHeadingProps = { form: ExerciseForm; minAge: number };

export function ExerciseHeading({ form, minAge }: ExerciseHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { blockType, sideMode } = form.exercise;

  return (
    <View className="gap-2 px-1 pt-0.5">
      <Text role="heading" variant="sheetTitle">
        {form.name}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag
          icon={BLOCK_ICONS[blockType]}
          label={t(`blocks.${blockType}`)}
          fill={BLOCK_COLORS[blockType].fill}
          color="ink"
        />
        <Tag icon="account" label={t('library.detail.minAge', { age: minAge })} />
        {sideMode !== 'none' && (
          <Tag icon="swap-horizontal" label={t(`library.detail.sides.${sideMode}`)} />
        )}
        {form.exercise.variants.length === 0 && (
          <Tag icon={GEAR_ICONS[form.gear]} label={t(`gear.${form.gear}`)} />
        )}
      </View>
    </View>
  );
}
