import { renderApp } from '@test/renderApp';
import { advanceTime, press } from '@test/userActions';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

const CARD_LABEL = /, (Warm-up|Strength|Plyo|Cooldown), /;

function listCardLabels() {
  return screen
    .queryAllByRole('button', { name: CARD_LABEL })
    .map((card) => card.props.accessibilityLabel as string);
}

function search(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search exercises'), query);
}

async function selectFilters(...names: string[]) {
  await press('Filter by Sport');
  await advanceTime(100);
  for (const name of names) {
    await press(name, 'radio');
  }
}

async function applyFilters(...names: string[]) {
  await selectFilters(...names);
  await press('Close');
  await advanceTime(100);
}

beforeEach(async () => {
  await renderApp();
  await press('Library', 'tab');
});

describe('grid', () => {
  it('counts all 38 exercises', () => {
    expect(screen.getByText('38 exercises')).toBeOnTheScreen();
  });

  it('renders only the first three rows when the tab opens', () => {
    expect(listCardLabels()).toHaveLength(6);
  });

  it('opens the detail of the form on the card', async () => {
    search('floor press');

    await press(/^Floor Press/);

    expect(screen.getByRole('heading', { name: 'Floor Press' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it.each(['PUSH UP', 'pushup', ' push-up '])('finds Push-Up by "%s"', (query) => {
    search(query);

    expect(listCardLabels()).toEqual(['Push-Up, Strength, No gear']);
  });

  it('shows a variant that matches by its own name', () => {
    search('rope jog');

    expect(listCardLabels()).toEqual(['Rope Jog, Warm-up, Jump rope']);
  });

  it('counts the matches', () => {
    search('lunge');

    expect(screen.getByText('2 of 38')).toBeOnTheScreen();
  });

  it('restores every exercise when it is cleared', async () => {
    search('lunge');

    await press('Clear search');

    expect(screen.getByText('38 exercises')).toBeOnTheScreen();
  });

  it('dismisses the keyboard when the filter sheet opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await press('Filter by Gear');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('filters', () => {
  it('combines sport, block and gear', async () => {
    await applyFilters('Soccer', 'Strength', 'Kettlebell');

    expect(listCardLabels()).toEqual([
      'Goblet Lunge, Strength, Kettlebell',
      'Goblet Side Lunge, Strength, Kettlebell',
      'Kettlebell One-Leg Deadlift, Strength, Kettlebell',
    ]);
  });

  it('combines a filter with the search', async () => {
    search('squat');

    await applyFilters('Bands');

    expect(listCardLabels()).toEqual(['Band Squat, Strength, Bands']);
  });

  it('counts the matches on the button of the sheet', async () => {
    await selectFilters('Cooldown');

    expect(screen.getByRole('button', { name: 'Show 7 exercises' })).toBeEnabled();
  });

  it('says in the sheet when nothing matches', async () => {
    await selectFilters('Cooldown', 'Kettlebell');

    expect(screen.getByRole('button', { name: 'No matches' })).toBeDisabled();
  });

  it('names the search that also narrows the count', async () => {
    search('lunge');

    await selectFilters();

    expect(screen.getByText('Searching for “lunge”')).toBeOnTheScreen();
  });

  it('removes a choice on its second press', async () => {
    await applyFilters('Plyo', 'Plyo');

    expect(screen.getByText('38 exercises')).toBeOnTheScreen();
  });

  it('removes only the filter whose chip is pressed', async () => {
    await applyFilters('Cooldown', 'Jump rope');

    await press('Remove filter: Jump rope');

    expect(screen.getByText('7 of 38')).toBeOnTheScreen();
  });

  it('keeps the search when the sheet clears the filters', async () => {
    search('lunge');
    await selectFilters('Plyo');

    await press('Clear');

    expect(screen.getByRole('button', { name: 'Show 2 exercises' })).toBeOnTheScreen();
  });
});

describe('no results', () => {
  it('quotes the search text as it was typed', () => {
    search('<b>$t(appName)');

    expect(
      screen.getByText('Nothing matches “<b>$t(appName)”. Try another word.'),
    ).toBeOnTheScreen();
  });

  it('suggests removing a filter when there is no search text', async () => {
    await applyFilters('Cooldown', 'Kettlebell');

    expect(screen.getByText(/Try removing one/)).toBeOnTheScreen();
  });

  it('resets the search and the filters together', async () => {
    await applyFilters('Plyo');
    search('backflip');

    await press('Show all exercises');

    expect(screen.getByText('38 exercises')).toBeOnTheScreen();
  });
});
