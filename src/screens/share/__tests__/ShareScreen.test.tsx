import { renderSummary } from '@test/renderFinish';
import { advanceTime, press, pressTwice } from '@test/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

const SHARE_DELAY_MS = 500;

async function renderRatedSummary(options?: Parameters<typeof renderSummary>[0]) {
  const app = await renderSummary(options);
  await press('4 Hard', 'radio');
  fireEvent.changeText(screen.getByLabelText('Add a note (optional)'), 'Private note');
  return app;
}

async function shareWorkout() {
  await press('Share workout');
  await advanceTime(SHARE_DELAY_MS);
}

describe('the share card', () => {
  it('acceptance check 9: reaches the share sheet with the results and no age', async () => {
    const { services } = await renderRatedSummary();
    await shareWorkout();

    const card = screen.getByTestId('share-card');
    expect(card).toHaveTextContent(/15minSoccer workout\+150points4blocksHardeffort 4 of 5/);
    expect(card).not.toHaveTextContent(/11.13|\bage\b/i);
    expect(services.sharing.shareImage).toHaveBeenCalledWith('file:///cache/share.png');
  });

  it('is captured at 1080 × 1350', async () => {
    const { services } = await renderRatedSummary();
    await shareWorkout();
    expect(services.sharing.captureImage).toHaveBeenCalledWith(expect.anything(), {
      width: 1080,
      height: 1350,
    });
  });

  it('has no nickname or note', async () => {
    await renderRatedSummary();
    await shareWorkout();
    expect(screen.getByTestId('share-card')).not.toHaveTextContent(/Sam|Private note/);
  });

  it('names the new badges', async () => {
    await renderRatedSummary({ durationMin: 30 });
    await shareWorkout();
    expect(screen.getByTestId('share-card')).toHaveTextContent(
      /Level Up, Half-Hour Hero, Lift-Off/,
    );
  });

  it('shows the minutes and blocks that a partial session reached', async () => {
    await renderRatedSummary({ completedItems: 4 });
    await shareWorkout();
    expect(screen.getByTestId('share-card')).toHaveTextContent(
      /5minSoccer workout\+50points2blocks/,
    );
  });
});

describe('sharing', () => {
  it('opens one sheet on a double tap', async () => {
    const { services } = await renderRatedSummary();
    await pressTwice('Share workout');
    await advanceTime(SHARE_DELAY_MS);
    expect(services.sharing.shareImage).toHaveBeenCalledTimes(1);
  });

  it('opens no second sheet while one is pending', async () => {
    const { services } = await renderRatedSummary();
    services.sharing.shareImage.mockReturnValue(new Promise(() => undefined));
    await shareWorkout();
    await press('Share image');
    expect(services.sharing.shareImage).toHaveBeenCalledTimes(1);
  });

  it('opens the sheet again from its button', async () => {
    const { services } = await renderRatedSummary();
    await shareWorkout();
    await press('Share image');
    expect(services.sharing.shareImage).toHaveBeenCalledTimes(2);
  });

  it('updates the same session when the rating changes afterwards', async () => {
    const { readStoredData } = await renderRatedSummary();
    await shareWorkout();
    await press('Close');
    await press('2 Light', 'radio');
    await press('Done');
    expect(readStoredData().log.sessions).toMatchObject([{ effort: 2, points: 150 }]);
  });
});

describe.each([
  ['captureImage', 'Couldn’t make the picture'],
  ['shareImage', 'Sharing isn’t available'],
] as const)('when %s rejects', (method, message) => {
  async function shareWithRejection() {
    const { services } = await renderRatedSummary();
    services.sharing[method].mockRejectedValue(new Error('Injected failure'));
    await shareWorkout();
  }

  it('a toast says so', async () => {
    await shareWithRejection();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('Finish returns with its rating and note', async () => {
    await shareWithRejection();
    expect(screen.getByRole('radio', { name: '4 Hard' })).toBeChecked();
    expect(screen.getByDisplayValue('Private note')).toBeOnTheScreen();
  });
});
