import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

type Role = Parameters<typeof screen.getByRole>[0];

/** Presses a control, and resolves the promises that the press starts. No time passes. */
export async function press(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => Promise.resolve());
}

export async function pressAndroidBack() {
  await act(() => {
    DeviceEventEmitter.emit('hardwareBackPress');
    return Promise.resolve();
  });
}

/** Advances the fake clock, and lets React render after each `stepMs`. */
export async function advanceTime(durationMs: number, stepMs = 1000) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)));
  }
}

/** Both presses arrive before React renders the result of the first. */
export async function pressTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  await act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
    return Promise.resolve();
  });
}
