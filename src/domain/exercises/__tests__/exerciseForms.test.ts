import { buildExercise, buildVariant } from '@test/buildExercise';
import { getExerciseForm, listExerciseForms } from '../exerciseForms';

const exercise = buildExercise({
  id: 'press',
  variants: [
    buildVariant('bands'),
    buildVariant('dumbbells', { cues: ['A', 'B', 'C'], easierOption: 'D', harderOption: 'E' }),
  ],
});

it('lists the base form before the variants', () => {
  const forms = listExerciseForms(exercise);
  expect(forms.map(({ gear }) => gear)).toEqual(['bodyweight', 'bands', 'dumbbells']);
});

it('gives the base form the required gear', () => {
  const [baseForm] = listExerciseForms(
    buildExercise({ id: 'hang', gearRequired: ['pull-up-bar'] }),
  );
  expect(baseForm.gear).toBe('pull-up-bar');
});

it("adds a variant's gear cue to the exercise's text", () => {
  expect(getExerciseForm(exercise, 'bands')).toMatchObject({
    cues: ['Gear cue', ...exercise.cues],
    easierOption: exercise.easierOption,
    harderOption: exercise.harderOption,
  });
});

it("prefers a variant's own text", () => {
  expect(getExerciseForm(exercise, 'dumbbells')).toMatchObject({
    cues: ['Gear cue', 'A', 'B', 'C'],
    easierOption: 'D',
    harderOption: 'E',
  });
});

it('throws for gear that has no form', () => {
  expect(() => getExerciseForm(exercise, 'kettlebell')).toThrow(
    'Exercise "press" has no form for gear "kettlebell".',
  );
});
