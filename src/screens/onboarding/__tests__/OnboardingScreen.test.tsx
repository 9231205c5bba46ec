import { getLabel } from '@test/getLabel';
import { renderApp } from '@test/renderApp';
import { press } from '@test/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

async function launchOnProfileStep() {
  const app = await renderApp({ profile: undefined });
  await press('I understand', 'checkbox');
  await press('Continue');
  return app;
}

async function submitProfile(nickname = '') {
  fireEvent.changeText(screen.getByLabelText('Nickname (optional)'), nickname);
  await press('8–10', 'radio');
  await press('Tennis', 'radio');
  await press('Have fun', 'radio');
  await press('Continue');
}

describe('the safety step', () => {
  it('acceptance check 1: keeps Continue disabled until the tick is set', async () => {
    await renderApp({ profile: undefined });
    expect(screen.getByText('Ask a doctor first')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

    await press('I understand', 'checkbox');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('disables Continue again when the tick is removed', async () => {
    await renderApp({ profile: undefined });
    await press('I understand', 'checkbox');
    await press('I understand', 'checkbox');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('states every safety rule', async () => {
    await renderApp({ profile: undefined });
    const rules = [
      /not medical advice/,
      /adult nearby/,
      /non-slip/,
      /light weights/,
      /chest pain/,
      /head knock/,
    ];
    expect(rules.filter((rule) => !screen.queryByText(rule))).toEqual([]);
  });
});

describe('the profile step', () => {
  it('preselects nothing', async () => {
    await launchOnProfileStep();
    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  });

  it('names each missing choice instead of continuing', async () => {
    await launchOnProfileStep();
    await press('Soccer', 'radio');
    await press('Continue');
    expect(screen.getAllByText(/^Pick /).map((text) => text.children[0])).toEqual([
      'Pick your age.',
      'Pick a goal.',
    ]);
  });

  it('keeps the entries after Back from the gear step', async () => {
    await launchOnProfileStep();
    await submitProfile('Kit');
    await press('Back');
    expect(screen.getByLabelText('Nickname (optional)')).toHaveDisplayValue('Kit');
  });
});

describe('the gear step', () => {
  it('keeps bodyweight on and locked', async () => {
    await launchOnProfileStep();
    await submitProfile();
    expect(screen.getByRole('checkbox', { name: /^Bodyweight/, checked: true })).toBeDisabled();
  });

  it('says which gear starts at age 11', async () => {
    await launchOnProfileStep();
    await submitProfile();
    expect(screen.getAllByHintText('From age 11').map(getLabel)).toEqual([
      'Kettlebell',
      'Pull-up bar',
    ]);
  });
});

describe('a completed onboarding', () => {
  it('stores the profile', async () => {
    const { readStoredData } = await launchOnProfileStep();
    await submitProfile('  ');
    await press('Bands', 'checkbox');
    await press('Let’s go');

    expect(readStoredData().profile).toEqual({
      ageBand: '8-10',
      sport: 'tennis',
      goal: 'fun',
      gear: ['bodyweight', 'bands'],
      safetyAcceptedAt: new Date().toISOString(),
      createdAt: new Date().toISOString(),
    });
  });

  it('keeps 19 letters and a family emoji whole across a restart', async () => {
    const { restart } = await launchOnProfileStep();
    const nickname = 'a'.repeat(19) + FAMILY_EMOJI;
    await submitProfile(nickname);
    await press('Let’s go');

    await restart();

    expect(screen.getByText(`Welcome, ${nickname}`)).toBeOnTheScreen();
  });
});
