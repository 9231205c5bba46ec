import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { SheetContent, type SheetContentProps } from './sheet/SheetContent';
import { SheetModal } from './sheet/SheetModal';

type BottomSheetProps = SheetContentProps & { isOpen: boolean };

/** The children render inside `BottomSheetModalProvider`, and see only the contexts above it. */
export function BottomSheet({ isOpen, ...contentProps }: BottomSheetProps): ReactElement | null {
  const { onClose } = contentProps;
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => {
      subscription.remove();
    };
  }, [isOpen, onClose]);

  // A presented sheet stays mounted while it slides out. One that is closed before its first
  // layout has no animation to finish, and only unmounting removes it.
  if (!isOpen && !isPresented) {
    return null;
  }
  return (
    <SheetModal isOpen={isOpen} onClose={onClose} onPresentedChange={setIsPresented}>
      <SheetContent {...contentProps} />
    </SheetModal>
  );
}
