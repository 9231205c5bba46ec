import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExerciseForm } from '@/hooks/useExerciseForm';
import { Card } from '@/ui/Card';
import { HeroCard } from '@/ui/HeroCard';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';
import { ExerciseMedia } from './ExerciseMedia';

const NOTICES = [
  { key: 'doctor', icon: 'stethoscope' },
  { key: 'supervision', icon: 'human-male-child' },
  { key: 'stop', icon: 'hand-back-right' },
  { key: 'head', icon: 'head-alert' },
  { key: 'space', icon: 'arrow-expand-all' },
] as const;

export function SafetyNotice(): ReactElement {
  const { t } = useTranslation();
  const jumpForm = useExerciseForm({ exerciseId: 'jump-and-reach', gear: 'bodyweight' });

  return (
    <>
      <HeroCard className="flex-row gap-2">
        <View className="w-41 justify-end gap-1.5 py-1 pl-1">
          <Text variant="overline" color="accent">
            {t('safety.overline')}
          </Text>
          <Text role="heading" variant="duration" allowFontScaling={false}>
            {t('safety.title')}
          </Text>
          <Text variant="small" color="secondary">
            {t('safety.subtitle')}
          </Text>
        </View>
        <ExerciseMedia form={jumpForm} className="flex-1 rounded-panel" />
      </HeroCard>
      <Card className="gap-4">
        {NOTICES.map(({ key, icon }) => (
          <View key={key} accessible className="flex-row gap-3.5">
            <IconTile icon={icon} fill="accent" color="onAccent" />
            <View className="flex-1 gap-0.5">
              <Text variant="heading">{t(`safety.${key}.title`)}</Text>
              <Text variant="bodyCompact" color="secondary">
                {t(`safety.${key}.body`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}
