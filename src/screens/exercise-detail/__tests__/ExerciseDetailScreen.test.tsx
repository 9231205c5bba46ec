import { getLabel } from '@test/getLabel';
import { buildProfile } from '@test/buildProfile';
import { openExerciseDetail } from '@test/openExerciseDetail';
import { renderApp } from '@test/renderApp';
import { press } from '@test/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

async function renderDetail(formName: string, profile = buildProfile()) {
  await renderApp({ profile });
  await openExerciseDetail(formName);
}

function listCueLabels() {
  return screen.getAllByLabelText(/^Step \d/).map(getLabel);
}

describe('content', () => {
  it('lists the three cues of a base form', async () => {
    await renderDetail('Squat');

    expect(listCueLabels()).toEqual([
      'Step 1: Sit back like on a chair',
      'Step 2: Keep knees over toes',
      'Step 3: Stand up tall',
    ]);
  });

  it('shows the easier and harder options', async () => {
    await renderDetail('Squat');

    expect(screen.getByText('Go only halfway down.')).toBeOnTheScreen();
    expect(screen.getByText('Count to three on the way down.')).toBeOnTheScreen();
  });

  it('lists only the sports of the exercise', async () => {
    await renderDetail('Pull-Up');

    expect(screen.getByText('Swimming')).toBeOnTheScreen();
    expect(screen.queryByText('Tennis')).toBeNull();
  });

  it('says "All sports" for an exercise that suits every sport', async () => {
    await renderDetail('Easy Jog');

    expect(screen.getByText('All sports')).toBeOnTheScreen();
  });

  it('shows no amount, which could contradict the workout', async () => {
    await renderDetail('Squat', buildProfile({ ageBand: '8-10' }));

    expect(screen.queryByText(/\d+ (reps|sec)/)).toBeNull();
  });

  it('returns to the library with its search', async () => {
    await renderDetail('Squat');

    await press('Back');

    expect(screen.getByLabelText('Search exercises')).toHaveDisplayValue('Squat');
  });
});

describe('variant switch', () => {
  it('offers every form', async () => {
    await renderDetail('Squat');

    expect(screen.getAllByRole('radio')).toHaveLength(5);
  });

  it('is absent for an exercise without variants', async () => {
    await renderDetail('Inchworm');

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('starts on the gear that opened the screen', async () => {
    await renderDetail('Band Squat');

    expect(screen.getByRole('radio', { name: 'Bands' })).toBeChecked();
  });

  it('starts on the gear of the Preview row that opened the screen', async () => {
    await renderApp({ profile: buildProfile({ gear: ['bodyweight', 'dumbbells'] }) });
    await press('15 minutes');

    fireEvent.press(screen.getAllByRole('button', { name: /, Dumbbells$/ })[0]);

    expect(screen.getByRole('radio', { name: 'Dumbbells' })).toBeChecked();
  });

  it('shows the name of the chosen form', async () => {
    await renderDetail('Squat');

    await press('Dumbbells', 'radio');

    expect(screen.getByRole('heading', { name: 'Goblet Squat' })).toBeOnTheScreen();
  });

  it('puts the gear cue before the movement cues', async () => {
    await renderDetail('Squat');

    await press('Dumbbells', 'radio');

    expect(listCueLabels()).toEqual([
      'Step 1: Hold a weight at your chest',
      'Step 2: Sit back like on a chair',
      'Step 3: Keep knees over toes',
      'Step 4: Stand up tall',
    ]);
  });

  it('shows the easier option of the chosen form', async () => {
    await renderDetail('Pull-Up');

    await press('Bodyweight', 'radio');

    expect(screen.getByText('Keep your chest on the floor.')).toBeOnTheScreen();
  });
});

describe('minimum age', () => {
  it.each([
    ['Squat', 'Ages 8+'],
    ['Kettlebell Goblet Squat', 'Ages 11+'],
    ['Pull-Up', 'Ages 14+'],
  ])('of %s is "%s"', async (formName, expectedText) => {
    await renderDetail(formName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('has a notice for a younger athlete', async () => {
    await renderDetail('Kettlebell Goblet Squat', buildProfile({ ageBand: '8-10' }));

    expect(screen.getByText(/for ages 11 and up/)).toBeOnTheScreen();
  });

  it('has no notice for an athlete of that age', async () => {
    await renderDetail('Kettlebell Goblet Squat', buildProfile({ ageBand: '11-13' }));

    expect(screen.queryByText(/for ages/)).toBeNull();
  });
});
