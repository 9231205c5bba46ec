import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../Button';
import { PressFeedbackContext } from '../PressFeedbackContext';

test('plays the press feedback when pressed', () => {
  const playPressFeedback = jest.fn();
  render(
    <PressFeedbackContext value={playPressFeedback}>
      <Button label="Start" onPress={jest.fn()} />
    </PressFeedbackContext>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Start' }));

  expect(playPressFeedback).toHaveBeenCalledTimes(1);
});

test('exposes its disabled state to screen readers', () => {
  render(<Button label="Start" onPress={jest.fn()} isDisabled />);

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});
