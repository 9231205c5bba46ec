import { buildProfile } from '@test/buildProfile';
import { getLabel } from '@test/getLabel';
import { renderApp } from '@test/renderApp';
import { advanceTime, press, pressTwice } from '@test/userActions';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import { BLOCK_TYPES, GEAR_IDS } from '@/domain/exercises/exercise';
import { listExerciseForms } from '@/domain/exercises/exerciseForms';
import type { Profile } from '@/domain/profile/profile';

const FORMS = EXERCISES.flatMap(listExerciseForms);
const ROW_LABEL = /^(.+), (\d+) (?:reps|sec), (.+)$/;
const DUMBBELL_PROFILE: Partial<Profile> = { gear: ['bodyweight', 'dumbbells'] };

async function openPreview(minutes: number, profile: Partial<Profile> = {}) {
  const app = await renderApp({ profile: buildProfile(profile) });
  await press(`${minutes} minutes`);
  return app;
}

function listRows(testId: string) {
  return within(screen.getByTestId(testId))
    .getAllByRole('button', { name: ROW_LABEL })
    .map((element) => {
      const [, name = '', amount, gear] = ROW_LABEL.exec(getLabel(element)) ?? [];
      const form = FORMS.find((candidate) => candidate.name === name);
      return { name, amount: Number(amount), gear, form };
    });
}

function listAllRows() {
  return BLOCK_TYPES.flatMap((blockType) => listRows(`block-${blockType}`));
}

function countSlots(rounds: number) {
  const [warmup = 0, strength = 0, plyo = 0, cooldown = 0] = BLOCK_TYPES.map(
    (blockType) => listRows(`block-${blockType}`).length,
  );
  return warmup + (strength + plyo) * rounds + cooldown;
}

/** Opens the picker for the first strength row that matches, and returns both lists. */
async function openSwap(gear?: string) {
  const rows = listRows('block-strength');
  const row = rows.find((candidate) => gear === undefined || candidate.gear === gear);
  await press(`Swap ${row?.name ?? ''}`);
  await advanceTime(100);
  return { row, rows, candidates: listRows('swap-candidates') };
}

async function chooseCandidate(index: number) {
  const candidates = within(screen.getByTestId('swap-candidates')).getAllByRole('button');
  fireEvent.press(candidates.at(index) ?? screen.root);
  await advanceTime(500);
}

describe('Preview', () => {
  it('acceptance check 2: has 16 slots and no equipment for bodyweight at 20 minutes', async () => {
    await openPreview(20);
    expect(screen.getByLabelText('16 moves')).toBeOnTheScreen();
    expect(countSlots(2)).toBe(16);
    expect(listAllRows().filter(({ gear }) => gear !== 'Bodyweight')).toEqual([]);
  });

  it('acceptance check 3: has 36 slots in four blocks with a dumbbell variant', async () => {
    await openPreview(45, DUMBBELL_PROFILE);
    expect(screen.getByLabelText('36 moves')).toBeOnTheScreen();
    expect(countSlots(3)).toBe(36);
    expect(listAllRows().map(({ gear }) => gear)).toContain('Dumbbells');
  });

  it('acceptance check 4: has no loaded plyo and 25% lower amounts at ages 8–10', async () => {
    await openPreview(45, { ageBand: '8-10', sport: 'volleyball', gear: [...GEAR_IDS] });
    const rows = listAllRows();
    expect(listRows('block-plyo').filter(({ form }) => form?.isLoaded)).toEqual([]);
    expect(rows.map(({ amount }) => amount)).toEqual(
      rows.map(({ form }) => Math.round(Number(form?.exercise.baseAmount) * 0.75)),
    );
  });

  it('builds a different workout on Regenerate', async () => {
    await openPreview(15);
    const firstRows = listAllRows();
    await press('Regenerate');
    expect(listAllRows()).not.toEqual(firstRows);
  });

  it('shows the animation of a tapped row', async () => {
    await openPreview(15);
    const name = listAllRows()[0]?.name ?? '';
    await press(new RegExp(`^${name},`));
    expect(screen.getByRole('img', { name: `Animation of ${name}` })).toBeOnTheScreen();
  });

  it('starts the workout that is on screen', async () => {
    const { readStoredData } = await openPreview(15, DUMBBELL_PROFILE);
    await press('No equipment today', 'switch');
    const displayedItems = listAllRows().map(({ form }) => ({
      exerciseId: form?.exercise.id,
      gear: 'bodyweight',
    }));

    await press('Start');

    expect(readStoredData().activeWorkout?.progress.slots).toMatchObject(displayedItems);
  });

  it('opens one Player on a double tap of Start', async () => {
    const { services } = await openPreview(15);
    await pressTwice('Start');
    expect(services.wakeLock.acquire).toHaveBeenCalledTimes(1);
  });
});

describe('"No equipment today"', () => {
  it('keeps every exercise in order, without its gear', async () => {
    await openPreview(30, DUMBBELL_PROFILE);
    const expectedRows = listAllRows().map(({ form }) => [form?.exercise.id, 'Bodyweight']);
    await press('No equipment today', 'switch');
    expect(listAllRows().map(({ form, gear }) => [form?.exercise.id, gear])).toEqual(expectedRows);
  });

  it('restores the gear when it is switched off', async () => {
    await openPreview(30, DUMBBELL_PROFILE);
    const rowsWithGear = listAllRows();
    await press('No equipment today', 'switch');
    await press('No equipment today', 'switch');
    expect(listAllRows()).toEqual(rowsWithGear);
  });
});

describe('Swap', () => {
  it('offers exercises of the same block type that are not in the block', async () => {
    await openPreview(15);
    const { rows, candidates } = await openSwap();
    const names = rows.map(({ name }) => name);
    expect(
      candidates.filter(
        ({ name, form }) => names.includes(name) || form?.exercise.blockType !== 'strength',
      ),
    ).toEqual([]);
  });

  it('offers the same exercise without gear first', async () => {
    await openPreview(15, DUMBBELL_PROFILE);
    const { row, candidates } = await openSwap('Dumbbells');
    expect(candidates[0]).toMatchObject({
      gear: 'Bodyweight',
      form: { exercise: row?.form?.exercise },
    });
  });

  it('replaces the row with one tap', async () => {
    await openPreview(15);
    const { rows, candidates } = await openSwap();
    await chooseCandidate(0);
    expect(listRows('block-strength')).toEqual([candidates[0], ...rows.slice(1)]);
  });

  it('closes the picker after the tap', async () => {
    await openPreview(15);
    await openSwap();
    await chooseCandidate(0);
    expect(screen.queryByTestId('swap-candidates')).not.toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    await openPreview(15);
    const { rows } = await openSwap();
    await chooseCandidate(0);
    await press('Undo');
    expect(listRows('block-strength')).toEqual(rows);
  });

  it('cannot be undone after Regenerate', async () => {
    await openPreview(15);
    await openSwap();
    await chooseCandidate(0);
    await press('Regenerate');
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });
});
