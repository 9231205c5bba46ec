import { buildTrainingLog } from '@test/buildSession';
import { getLabel } from '@test/getLabel';
import { renderApp } from '@test/renderApp';
import { rateAndFinish, renderFinish, renderSummary, skipToSummary } from '@test/renderFinish';
import { advanceTime, press, pressTwice } from '@test/userActions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

const THREE_DAY_STREAK = buildTrainingLog(['2027-01-11', '2027-01-12', '2027-01-13']);

async function playWorkout(minutes: number) {
  await press(`${minutes} minutes`);
  await press('Start');
  await advanceTime(minutes * 60_000, 15_000);
  await skipToSummary();
}

function typeNote(note: string) {
  fireEvent.changeText(screen.getByLabelText('Add a note (optional)'), note);
}

describe('points and streak', () => {
  it('acceptance check 6: a 30-minute workout on day 1 earns 300 and a streak of 1', async () => {
    const { readStoredData } = await renderApp();
    await playWorkout(30);
    expect(screen.getByLabelText('300 points earned')).toBeOnTheScreen();

    await rateAndFinish();

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
    expect(readStoredData().log.sessions).toMatchObject([{ points: 300 }]);
  });

  it('acceptance check 7: 15 minutes after a streak of 3 earns 210 and a streak of 4', async () => {
    const { readStoredData } = await renderApp({ log: THREE_DAY_STREAK });
    await playWorkout(15);
    expect(screen.getByLabelText('210 points earned')).toBeOnTheScreen();

    await rateAndFinish();

    expect(screen.getByText('4-day streak')).toBeOnTheScreen();
    expect(readStoredData().log.sessions.at(-1)).toMatchObject({ points: 210 });
  });

  it('lists the base points, the bonus, the reward and the total', async () => {
    await renderSummary({ log: THREE_DAY_STREAK });
    expect(screen.getAllByLabelText(/: \d+ points$/).map(getLabel)).toEqual([
      'Workout · 15 min: 150 points',
      '4-day streak · +40%: 60 points',
      'Daily challenge: 50 points',
      'Total with challenges: 260 points',
    ]);
  });

  it('shows the completed challenge', async () => {
    await renderSummary();
    expect(
      screen.getByLabelText(/^Daily challenge done: Work out with a full cooldown/),
    ).toBeOnTheScreen();
  });

  it('does not extend the streak with less than half of the moves', async () => {
    await renderSummary({ completedItems: 5, log: THREE_DAY_STREAK });
    expect(screen.getByRole('heading', { name: '3-day streak' })).toBeOnTheScreen();
  });
});

describe('the stages', () => {
  it('count the points up in the celebration', async () => {
    await renderFinish();
    await advanceTime(800, 40);
    expect(screen.getByText('+150 points')).toBeOnTheScreen();
  });

  it('reveal all new badges at once', async () => {
    await renderFinish({ durationMin: 20 });
    await press('Continue');
    expect(screen.getAllByText(/^(Lift-Off|Level Up)$/)).toHaveLength(2);
  });

  it('are skipped for a partial session without a badge', async () => {
    await renderFinish({ completedItems: 2 });
    expect(screen.getByText('How did it feel?')).toBeOnTheScreen();
  });
});

describe('the rating', () => {
  it('acceptance check 8: blocks Done with "Rate your effort."', async () => {
    const { readStoredData } = await renderSummary();
    await press('Done');
    expect(screen.getByText('Rate your effort.')).toBeOnTheScreen();
    expect(readStoredData().log.sessions).toEqual([]);
  });

  it('is required for Share workout', async () => {
    await renderSummary();
    await press('Share workout');
    expect(screen.getByText('Rate your effort.')).toBeOnTheScreen();
  });

  it('removes the prompt once an effort is chosen', async () => {
    await renderSummary();
    await press('Done');
    await press('1 Easy', 'radio');
    expect(screen.queryByText('Rate your effort.')).not.toBeOnTheScreen();
  });

  it('keeps one whole emoji after 139 letters, across a restart', async () => {
    const { restart } = await renderSummary();
    typeNote(`${'a'.repeat(139)}👍🏽🎉`);
    await rateAndFinish();

    await restart();
    await press(/^Last workout/);

    expect(screen.getByText(`“${'a'.repeat(139)}👍🏽”`)).toBeOnTheScreen();
  });

  it('scrolls the note into view when the keyboard opens', async () => {
    await renderSummary();
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
    fireEvent(screen.getByText('How did it feel?'), 'layout', {
      nativeEvent: { layout: { y: 250 } },
    });

    act(() => {
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } });
    });

    expect(scrollTo).toHaveBeenCalledWith({ y: 380 });
  });

  it('pays once for a double tap of Done', async () => {
    await renderSummary();
    await press('3 Solid', 'radio');
    await pressTwice('Done');
    expect(screen.getByLabelText('200 total points')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function finishWithFailures(failureCount: number) {
    const app = await renderSummary();
    app.storage.failWrites(failureCount);
    await rateAndFinish();
    return app;
  }

  it.each([1, 2])('shows "Couldn’t save" after %i failed writes', async (failureCount) => {
    await finishWithFailures(failureCount);
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });

  it('keeps the session in Home’s totals', async () => {
    await finishWithFailures(Infinity);
    expect(screen.getByLabelText('200 total points')).toBeOnTheScreen();
  });

  it('is written on "Try again"', async () => {
    const { readStoredData } = await finishWithFailures(2);
    await press('Try again');
    expect(readStoredData().log.sessions).toHaveLength(1);
  });

  it('is written on return to the foreground', async () => {
    const { readStoredData, setForeground } = await finishWithFailures(2);
    setForeground(false);
    setForeground(true);
    expect(readStoredData().log.sessions).toHaveLength(1);
  });
});
