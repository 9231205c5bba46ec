import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getYoungestAge, meetsMinAge } from '@/domain/exercises/ageBands';
import { listExerciseForms } from '@/domain/exercises/exerciseForms';
import { useExerciseForm } from '@/hooks/useExerciseForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useProfile } from '@/hooks/useProfile';
import type { StackScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { AnimationPanel } from './components/AnimationPanel';
import { CueList } from './components/CueList';
import { DifficultyOptions } from './components/DifficultyOptions';
import { ExerciseHeading } from './components/ExerciseHeading';
import { SportTags } from './components/SportTags';

/** Shows no amount: it depends on the age band and on each workout's goal, so Preview states it. */
export function ExerciseDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ExerciseDetail'>): ReactElement {
  const { t } = useTranslation();
  const form = useExerciseForm(route.params);
  const forms = listExerciseForms(form.exercise);
  const minAge = getYoungestAge(form.minAgeBand);
  const isUnderMinAge = !meetsMinAge(useProfile().ageBand, form.minAgeBand);
  const goBack = useGoBack();

  return (
    <Screen surface="surface" gap={12}>
      <AnimationPanel form={form} onBack={goBack} />
      <ExerciseHeading form={form} minAge={minAge} />
      {forms.length > 1 && (
        <SegmentedControl
          label={t('library.filters.gear')}
          options={forms.map(({ gear }) => ({ value: gear, label: t(`gear.${gear}`) }))}
          value={form.gear}
          onChange={(gear) => navigation.setParams({ gear })}
        />
      )}
      {isUnderMinAge && (
        <Banner icon="information" message={t('library.detail.ageNotice', { age: minAge })} />
      )}
      <CueList cues={form.cues} />
      <DifficultyOptions form={form} />
      <SportTags exercise={form.exercise} />
    </Screen>
  );
}
