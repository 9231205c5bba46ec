import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExerciseFilter } from '@/domain/exercises/filterExercises';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { FilterChips } from './FilterChips';

type LibraryHeaderProps = {
  filter: ExerciseFilter;
  matchCount: number;
  totalCount: number;
  onChange: (filter: ExerciseFilter) => void;
  onOpenSheet: () => void;
};

export function LibraryHeader({
  filter,
  matchCount,
  totalCount,
  onChange,
  onOpenSheet,
}: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      <ScreenTitle
        title={t('library.title')}
        trailing={
          <Text aria-live="polite" variant="bodyStrong" color="secondary">
            {matchCount === totalCount
              ? t('library.totalCount', { total: totalCount })
              : t('library.matchCount', { matches: matchCount, total: totalCount })}
          </Text>
        }
      />
      <TextField
        role="searchbox"
        icon="magnify"
        label={t('library.search')}
        placeholder={t('library.search')}
        clearLabel={t('library.clearSearch')}
        value={filter.query}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <FilterChips filter={filter} onChange={onChange} onOpenSheet={onOpenSheet} />
    </View>
  );
}
