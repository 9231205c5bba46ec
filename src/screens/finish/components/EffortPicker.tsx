import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EFFORT_LEVELS, type Effort } from '@/domain/sessions/session';
import { EffortFace } from '@/ui/art/EffortFace';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

type EffortPickerProps = { value: Effort | undefined; onChange: (effort: Effort) => void };

export function EffortPicker({ value, onChange }: EffortPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('finish.effort.title')} className="flex-row">
      {EFFORT_LEVELS.map((effort) => {
        const label = t('finish.effort.option', { effort, label: t(`efforts.${effort}`) });
        const isSelected = effort === value;
        return (
          <Pressable
            key={effort}
            role="radio"
            label={label}
            aria-checked={isSelected}
            className={clsx(
              'flex-1 items-center gap-1 rounded-option py-2',
              isSelected && 'bg-selected',
            )}
            onPress={() => onChange(effort)}
          >
            <EffortFace level={effort} size={48} />
            <Text
              variant="label"
              color={isSelected ? 'onSelected' : 'primary'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
