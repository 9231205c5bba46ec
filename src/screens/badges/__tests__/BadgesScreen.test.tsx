import { buildTrainingLog, listDates } from '@test/buildSession';
import { renderApp } from '@test/renderApp';
import { advanceTime, press } from '@test/userActions';
import { fireEvent, screen } from '@testing-library/react-native';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import { EMPTY_TRAINING_LOG, type TrainingLog } from '@/domain/sessions/trainingLog';

const THREE_DAY_LOG = buildTrainingLog(listDates('2027-01-11', 3));
const BADGE_CELL_LABEL = /, (locked|earned)/;

async function openBadges(log = EMPTY_TRAINING_LOG) {
  await renderApp({ log });
  await press('Badges', 'tab');
}

/** The list renders the remaining categories once it knows its size. */
async function layOutList() {
  const title = screen.getByRole('heading', { name: 'Badges' });
  fireEvent(title, 'contentSizeChange', 390, 1000);
  fireEvent.scroll(title, {
    nativeEvent: {
      contentOffset: { y: 0 },
      contentSize: { width: 390, height: 1000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await advanceTime(500, 100);
}

async function pressAndSettle(name: string | RegExp) {
  await press(name);
  await advanceTime(100);
}

/** Unlocks every badge except `lockedIds`, on top of the three-day log. */
function buildLogWithLocked(lockedIds: string[]): TrainingLog {
  const badges = REWARD_RULES.badges
    .filter(({ id }) => !lockedIds.includes(id))
    .map(({ id }) => ({ id, unlockedAt: '2027-01-13T12:00:00.000Z', sessionId: 'session-3' }));
  return { ...THREE_DAY_LOG, badges };
}

describe('grid', () => {
  it('renders only the first category when the tab opens', async () => {
    await openBadges();

    expect(screen.getAllByRole('button', { name: BADGE_CELL_LABEL })).toHaveLength(6);
  });

  it('lists all 25 badges once the list is laid out', async () => {
    await openBadges();

    await layOutList();

    expect(screen.getAllByRole('button', { name: BADGE_CELL_LABEL })).toHaveLength(25);
  });

  it('shows the rule and the progress of a locked badge', async () => {
    await openBadges(THREE_DAY_LOG);

    expect(screen.getByRole('button', { name: /^High Five, locked/ })).toHaveTextContent(
      /Train 5 days in a row3\/5$/,
    );
  });

  it('shows the date of an earned badge', async () => {
    await openBadges(THREE_DAY_LOG);

    expect(
      screen.getByRole('button', { name: 'Double Up, earned January 12, 2027' }),
    ).toHaveTextContent(/Jan 12$/);
  });

  it('counts the earned badges', async () => {
    await openBadges(buildLogWithLocked(['high-five', 'regular']));

    expect(screen.getByLabelText('23 of 25 badges earned')).toBeOnTheScreen();
  });

  it('counts the earned badges of a category', async () => {
    await openBadges(THREE_DAY_LOG);

    expect(screen.getByText('2 of 6')).toBeOnTheScreen();
  });
});

describe('featured badge', () => {
  it('is the first-workout badge when none is earned', async () => {
    await openBadges();

    expect(screen.getByRole('button', { name: /^Your first badge: Lift-Off/ })).toBeOnTheScreen();
  });

  it('is the nearest locked badge', async () => {
    await openBadges(buildLogWithLocked(['regular', 'super-20']));

    expect(
      screen.getByRole('button', { name: 'Almost yours: Regular. Train on 5 days. 3 of 5' }),
    ).toBeOnTheScreen();
  });

  it('skips a nearer streak badge while a cumulative badge is locked', async () => {
    await openBadges(buildLogWithLocked(['high-five', 'super-20']));

    expect(screen.getByRole('button', { name: /^Still to collect: Super 20/ })).toBeOnTheScreen();
  });

  it('does not call the last streak badge almost earned', async () => {
    await openBadges(buildLogWithLocked(['high-five']));

    expect(screen.getByRole('button', { name: /^Still to collect: High Five/ })).toBeOnTheScreen();
  });

  it('is replaced by the full collection when all are earned', async () => {
    await openBadges(buildLogWithLocked([]));

    expect(screen.getByText('You got all 25')).toBeOnTheScreen();
  });

  it('opens its sheet', async () => {
    await openBadges();

    await pressAndSettle(/^Your first badge/);

    expect(screen.getByRole('heading', { name: 'Lift-Off' })).toBeOnTheScreen();
  });
});

describe('sheet', () => {
  beforeEach(() => openBadges(THREE_DAY_LOG));

  it('shows the category and the tier', async () => {
    await pressAndSettle(/^Hat Trick/);

    expect(screen.getByText('Streak · Silver')).toBeOnTheScreen();
  });

  it('shows the full date of an earned badge', async () => {
    await pressAndSettle(/^Hat Trick/);

    expect(screen.getByText('Earned January 13, 2027')).toBeOnTheScreen();
  });

  it('shows the progress of a cumulative badge', async () => {
    await layOutList();
    await pressAndSettle(/^Goal Getter/);

    expect(screen.getByLabelText('Your progress: 1 of 4')).toBeOnTheScreen();
  });

  it.each([
    ['High Five', 'Your best so far: 3 of 5'],
    ['On a Roll', 'Your best so far: 1 of 2'],
  ])('shows the progress of %s as a personal best', async (title, expectedLabel) => {
    await pressAndSettle(new RegExp(`^${title}`));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('suggests no workout for a streak badge', async () => {
    await pressAndSettle(/^High Five/);

    expect(screen.queryByRole('button', { name: 'Pick a workout' })).toBeNull();
  });

  it('opens Home from a locked cumulative badge', async () => {
    await layOutList();
    await pressAndSettle(/^Goal Getter/);

    await pressAndSettle('Pick a workout');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows the next badge after it was closed', async () => {
    await pressAndSettle(/^Hat Trick/);
    await pressAndSettle('Got it');

    await pressAndSettle(/^Double Up/);

    expect(screen.getByRole('heading', { name: 'Double Up' })).toBeOnTheScreen();
  });
});
