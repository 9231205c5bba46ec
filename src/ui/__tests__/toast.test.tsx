import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast, type ToastContent } from '../toast/showToast';
import { ToastHost } from '../toast/ToastHost';
import { SafeAreaWrapper } from './SafeAreaWrapper';

function renderToast(content: Partial<ToastContent>) {
  render(<ToastHost />, { wrapper: SafeAreaWrapper });
  act(() => {
    showToast({ icon: 'check-bold', message: 'Swapped', ...content });
  });
}

test('announces the message and its detail', () => {
  renderToast({ detail: 'Squat is in' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Swapped. Squat is in');
});

test('runs the action when its button is pressed', () => {
  const onPress = jest.fn();
  renderToast({ action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('hides after 4 seconds', async () => {
  renderToast({});

  await act(() => jest.advanceTimersByTimeAsync(4000));

  expect(screen.queryByText('Swapped')).toBeNull();
});
