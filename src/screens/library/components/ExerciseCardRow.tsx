import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ExerciseForm } from '@/domain/exercises/exerciseForms';
import { Grid } from '@/ui/Grid';
import { ExerciseCard } from './ExerciseCard';

const COLUMN_COUNT = 2;

export function splitIntoRows(forms: readonly ExerciseForm[]): ExerciseForm[][] {
  return Array.from({ length: Math.ceil(forms.length / COLUMN_COUNT) }, (_, rowIndex) =>
    forms.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
}

type ExerciseCardRowProps = {
  forms: readonly ExerciseForm[];
  onSelect: (form: ExerciseForm) => void;
};

/** Unlike the list's `numColumns`, `Grid` pads a short row and stacks the cards for large text. */
export const ExerciseCardRow = memo(function ExerciseCardRow({
  forms,
  onSelect,
}: ExerciseCardRowProps): ReactElement {
  return (
    <View className="pt-2.5">
      <Grid columnCount={COLUMN_COUNT} gap={10}>
        {forms.map((form) => (
          <ExerciseCard key={form.exercise.id} form={form} onPress={() => onSelect(form)} />
        ))}
      </Grid>
    </View>
  );
});
