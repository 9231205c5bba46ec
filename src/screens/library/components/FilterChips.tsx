import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExerciseFilter } from '@/domain/exercises/filterExercises';
import { getGearLabel } from '@/screens/library/getGearLabel';
import { FilterChip } from '@/ui/FilterChip';

type FilterChipsProps = {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
  onOpenSheet: () => void;
};

export function FilterChips({ filter, onChange, onOpenSheet }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { sport, blockType, gear } = filter;
  const chips = [
    { field: 'sport', valueLabel: sport && t(`sports.${sport}`) },
    { field: 'blockType', valueLabel: blockType && t(`blocks.${blockType}`) },
    { field: 'gear', valueLabel: gear && getGearLabel(gear, t) },
  ] as const;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {chips.map(({ field, valueLabel }) => {
        const fieldLabel = t(`library.filters.${field}`);
        return valueLabel ? (
          <FilterChip
            key={field}
            isActive
            label={valueLabel}
            accessibilityLabel={t('library.filters.removeLabel', { value: valueLabel })}
            onPress={() => onChange({ ...filter, [field]: undefined })}
          />
        ) : (
          <FilterChip
            key={field}
            isActive={false}
            label={fieldLabel}
            accessibilityLabel={t('library.filters.openLabel', { filter: fieldLabel })}
            onPress={onOpenSheet}
          />
        );
      })}
    </View>
  );
}
