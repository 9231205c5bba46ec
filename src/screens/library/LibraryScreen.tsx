import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, Keyboard } from 'react-native';
import type { ExerciseForm } from '@/domain/exercises/exerciseForms';
import { filterExercises, type ExerciseFilter } from '@/domain/exercises/filterExercises';
import { useCatalog } from '@/hooks/useCatalog';
import type { TabScreenProps } from '@/navigation/routes';
import { useTabBarInset } from '@/ui/TabBar';
import { TabScreen } from '@/ui/TabScreen';
import { ExerciseCardRow, splitIntoRows } from './components/ExerciseCardRow';
import { FilterSheet } from './components/FilterSheet';
import { LibraryHeader } from './components/LibraryHeader';
import { NoResults } from './components/NoResults';

const EMPTY_FILTER: ExerciseFilter = { query: '' };

export function LibraryScreen({ navigation }: TabScreenProps<'Library'>): ReactElement {
  const { exercises } = useCatalog();
  const tabBarInset = useTabBarInset();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const forms = useMemo(() => filterExercises(exercises, filter), [exercises, filter]);
  const rows = useMemo(() => splitIntoRows(forms), [forms]);

  const openDetail = useCallback(
    ({ exercise, gear }: ExerciseForm) => {
      Keyboard.dismiss();
      navigation.navigate('ExerciseDetail', { exerciseId: exercise.id, gear });
    },
    [navigation],
  );

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <TabScreen isScrollable={false}>
      <FlatList
        data={rows}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <LibraryHeader
            filter={filter}
            matchCount={forms.length}
            totalCount={exercises.length}
            onChange={setFilter}
            onOpenSheet={openSheet}
          />
        }
        ListEmptyComponent={<NoResults filter={filter} onReset={() => setFilter(EMPTY_FILTER)} />}
        renderItem={({ item }) => <ExerciseCardRow forms={item} onSelect={openDetail} />}
        contentContainerClassName="grow px-4 pt-1.5"
        contentContainerStyle={{ paddingBottom: tabBarInset + 16 }}
      />
      <FilterSheet
        isOpen={isSheetOpen}
        filter={filter}
        matchCount={forms.length}
        onChange={setFilter}
        onClose={() => setIsSheetOpen(false)}
      />
    </TabScreen>
  );
}
