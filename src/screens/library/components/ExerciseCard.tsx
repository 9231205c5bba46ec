import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLOCK_COLORS } from '@/components/blockColors';
import { BlockIcon } from '@/components/BlockIcon';
import { ExerciseThumbnail } from '@/components/ExerciseThumbnail';
import type { ExerciseForm } from '@/domain/exercises/exerciseForms';
import { getGearLabel } from '@/screens/library/getGearLabel';
import { Card } from '@/ui/Card';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

type ExerciseCardProps = { form: ExerciseForm; onPress: () => void };

export function ExerciseCard({ form, onPress }: ExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const { blockType } = form.exercise;
  const blockLabel = t(`blocks.${blockType}`);
  const gearLabel = getGearLabel(form.gear, t);

  return (
    <Pressable
      role="button"
      label={[form.name, blockLabel, gearLabel].join(', ')}
      onPress={onPress}
      className="grow"
    >
      <Card isPadded={false} className="grow gap-1.75 p-1.5 pb-2.5">
        <ExerciseThumbnail
          animationAsset={form.animationAsset}
          className="aspect-[8/7] w-full rounded-option"
        />
        <View className="absolute top-3.5 left-3.5">
          <BlockIcon blockType={blockType} size={28} />
        </View>
        <View className="px-2">
          <Text variant="bodyStrong">{form.name}</Text>
          <Text variant="caption" color="secondary">
            <Text variant="label" color={BLOCK_COLORS[blockType].text}>
              {blockLabel}
            </Text>
            {` · ${gearLabel}`}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
}
