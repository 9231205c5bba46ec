import { getLabel } from '@test/getLabel';
import { renderApp } from '@test/renderApp';
import { press } from '@test/userActions';
import { act, getDefaultNormalizer, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export async function openHistory(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await press('History', 'tab');
  return app;
}

export async function longPressSession(sessionId: string) {
  await act(() => {
    fireGestureHandler(getByGestureTestId(`long-press-${sessionId}`));
    return Promise.resolve();
  });
}

function listLabels(role: 'button' | 'img', name: RegExp) {
  return screen.queryAllByRole(role, { name }).map(getLabel).map(getDefaultNormalizer());
}

export function listRowLabels() {
  return listLabels('button', / pts, /);
}

export function listChartLabels() {
  return listLabels('img', /no workouts|average effort/);
}
