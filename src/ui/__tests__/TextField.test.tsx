import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from '../TextField';

test('counts an emoji as one character', () => {
  render(
    <TextField label="Nickname" value="Sam👍🏽" onChangeText={jest.fn()} maxGraphemeCount={20} />,
  );

  expect(screen.getByText('4/20')).toBeOnTheScreen();
});

test('reports text that is shortened to the limit', () => {
  const onChangeText = jest.fn();
  render(<TextField label="Nickname" value="" onChangeText={onChangeText} maxGraphemeCount={3} />);

  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Samuel');

  expect(onChangeText).toHaveBeenCalledWith('Sam');
});

test('empties the field when the clear button is pressed', () => {
  const onChangeText = jest.fn();
  render(<TextField label="Search" value="squat" onChangeText={onChangeText} clearLabel="Clear" />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});
