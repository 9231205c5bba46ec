import { buildRewardRules } from '@test/buildRewardRules';
import { buildTrainingLog, type LogEntry } from '@test/buildSession';
import { renderApp } from '@test/renderApp';
import { advanceTime, press } from '@test/userActions';
import { screen } from '@testing-library/react-native';
import type { SessionSlot } from '@/domain/sessions/session';

function buildSlot(overrides: Partial<SessionSlot> = {}): SessionSlot {
  return {
    exerciseId: 'squat',
    blockType: 'strength',
    gear: 'bodyweight',
    isCompleted: true,
    ...overrides,
  };
}

async function openDetail(entry: LogEntry = {}) {
  const rules = buildRewardRules('show-up', 'threes-the-charm');
  const app = await renderApp({ log: buildTrainingLog([entry], { rules }) });
  await press('History', 'tab');
  await press(/Thu, Jan 14/);
  return app;
}

it('shows the goal and the times', async () => {
  await openDetail();

  expect(screen.getByText('Build strength · 12:00 PM–12:15 PM')).toBeOnTheScreen();
});

it('shows the session’s own points apart from its challenge reward', async () => {
  await openDetail();

  expect(screen.getByLabelText('+150 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Daily challenge: 50 points')).toBeOnTheScreen();
});

it('compares the real minutes of a partial session with the chosen length', async () => {
  await openDetail({ completedItems: 6, activeSec: 420 });

  expect(screen.getByLabelText('7 of 15 minutes')).toBeOnTheScreen();
});

it('shows the effort', async () => {
  await openDetail({ effort: 4 });

  expect(screen.getByText('Hard · 4 of 5')).toBeOnTheScreen();
});

it('shows the note as it was typed', async () => {
  await openDetail({ note: '<b>Tough</b> {{effort}} $t(appName)' });

  expect(screen.getByText('“<b>Tough</b> {{effort}} $t(appName)”')).toBeOnTheScreen();
});

describe('the exercises', () => {
  it.each([
    ['Done', [true, true]],
    ['Did 1 of 2', [true, false]],
    ['Skipped', [false, false]],
  ])('shows the gear and "%s" for the rounds %j', async (result, completions) => {
    await openDetail({
      slots: completions.map((isCompleted) => buildSlot({ gear: 'kettlebell', isCompleted })),
    });

    expect(screen.getByLabelText(new RegExp(`Squat, Kettlebell, ${result}$`))).toBeOnTheScreen();
  });

  it('counts the rounds and completed moves of a block', async () => {
    await openDetail({ slots: [buildSlot(), buildSlot({ isCompleted: false })] });

    expect(screen.getByLabelText('Strength × 2, 1 of 2 moves done')).toBeOnTheScreen();
  });

  it('lists an exercise that the catalog no longer has', async () => {
    await openDetail({ slots: [buildSlot({ exerciseId: 'removed-exercise' })] });

    expect(
      screen.getByLabelText('Move no longer in the library, Bodyweight, Done'),
    ).toBeOnTheScreen();
  });

  it('lists an exercise whose gear variant the catalog no longer has', async () => {
    await openDetail({ slots: [buildSlot({ gear: 'jump-rope' })] });

    expect(screen.getByLabelText(/Squat, Jump rope, Done$/)).toBeOnTheScreen();
  });
});

it('shares the session', async () => {
  const { services } = await openDetail();

  await press('Share workout');
  await advanceTime(1000);

  expect(services.sharing.shareImage).toHaveBeenCalledTimes(1);
});

it('returns to History after the session is deleted', async () => {
  await openDetail();

  await press('Delete workout');
  await press('Delete');

  expect(screen.getByText('No workouts yet — pick a duration on Home.')).toBeOnTheScreen();
});

it('keeps the session when deletion is declined', async () => {
  const { readStoredData } = await openDetail();

  await press('Delete workout');
  await press('Keep it');

  expect(readStoredData().log.sessions).toHaveLength(1);
});
