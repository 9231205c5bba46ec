import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExerciseForm } from '@/domain/exercises/exerciseForms';
import { Divider } from '@/ui/Divider';
import type { IconName } from '@/ui/icons/iconName';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';

type DifficultyOptionsProps = { form: ExerciseForm };

export function DifficultyOptions({ form }: DifficultyOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 rounded-card border-[1.5px] border-border p-3">
      <OptionRow icon="feather" title={t('library.detail.easier')} body={form.easierOption} />
      <Divider />
      <OptionRow icon="stairs-up" title={t('library.detail.harder')} body={form.harderOption} />
    </View>
  );
}

type OptionRowProps = { icon: IconName; title: string; body: string };

function OptionRow({ icon, title, body }: OptionRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile icon={icon} />
      <View className="flex-1 gap-px">
        <Text variant="overline" color="accentText">
          {title}
        </Text>
        <Text variant="bodyCompact">{body}</Text>
      </View>
    </View>
  );
}
