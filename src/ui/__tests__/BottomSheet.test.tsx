import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Text } from '../Text';
import { SafeAreaWrapper } from './SafeAreaWrapper';

function SheetExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <BottomSheetModalProvider>
      <Button
        label="Open"
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        title="Filters"
        closeLabel="Close"
      >
        <Text>Sport</Text>
      </BottomSheet>
    </BottomSheetModalProvider>
  );
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => {
  render(<SheetExample />, { wrapper: SafeAreaWrapper });
});

test('shows its content when opened', async () => {
  await pressButton('Open');

  expect(screen.getByText('Sport')).toBeOnTheScreen();
});

test('removes its content when the close button is pressed', async () => {
  await pressButton('Open');
  await pressButton('Close');

  expect(screen.queryByText('Sport')).toBeNull();
});

test('opens again after it was closed', async () => {
  await pressButton('Open');
  await pressButton('Close');
  await pressButton('Open');

  expect(screen.getByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
});
