import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColor } from '@/ui/theme/useColor';

const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
// A skipped animation would also skip the callbacks that finish presenting and dismissing.
const INSTANT = { duration: 1 };

type SheetModalProps = PropsWithChildren<{
  isOpen: boolean;
  /** Called when a swipe or a tap on the scrim has closed the sheet. */
  onClose: () => void;
  onPresentedChange: (isPresented: boolean) => void;
}>;

export function SheetModal({
  isOpen,
  onClose,
  onPresentedChange,
  children,
}: SheetModalProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  // A dismissing modal keeps the callbacks of its last open render, so they read a ref.
  const isOpenRef = useRef(isOpen);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const modal = modalRef.current;
    isOpenRef.current = true;
    modal?.present();
    return () => {
      isOpenRef.current = false;
      modal?.dismiss();
    };
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      topInset={useSafeAreaInsets().top + 12}
      animationConfigs={useReducedMotion() ? INSTANT : SLIDE}
      overrideReduceMotion={ReduceMotion.Never}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(index) => {
        if (index >= 0) {
          onPresentedChange(true);
        }
      }}
      onDismiss={() => {
        onPresentedChange(false);
        if (isOpenRef.current) {
          onClose();
        }
      }}
    >
      {children}
    </BottomSheetModal>
  );
}

function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: useColor('scrim') }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-sheet bg-surface" style={style} />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2">
      <View className="h-1.25 w-10 rounded-full bg-track" />
    </View>
  );
}
