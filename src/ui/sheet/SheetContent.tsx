import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionFooter } from '@/ui/ActionFooter';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { useBottomInset } from '@/ui/useBottomInset';

export type SheetContentProps = {
  /** Without a title, the close button floats over the top right corner of the children. */
  title?: string;
  subtitle?: string;
  closeLabel: string;
  onClose: () => void;
  /** Stays visible while the children scroll. */
  footer?: ReactNode;
  children: ReactNode;
};

export function SheetContent({
  title,
  subtitle,
  closeLabel,
  onClose,
  footer,
  children,
}: SheetContentProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  // The sheet takes its height from the scroll content, so that content reserves the footer's.
  return (
    <SurfaceContext value="surface">
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 12, paddingHorizontal: 16 }}
      >
        {title !== undefined && (
          <View className="min-h-13 justify-center gap-0.5 pt-1.5 pr-14 pl-1">
            <Text role="heading" variant="sheetTitle">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="small" color="secondary">
                {subtitle}
              </Text>
            )}
          </View>
        )}
        <IconButton
          icon="close"
          label={closeLabel}
          onPress={onClose}
          className="absolute top-1 right-4 z-10"
        />
        {children}
        <View style={{ height: footer ? footerHeight : bottomInset }} />
      </BottomSheetScrollView>
      {footer ? (
        <View
          className="bg-surface"
          style={{ marginTop: -footerHeight }}
          onLayout={(event) => {
            setFooterHeight(event.nativeEvent.layout.height);
          }}
        >
          <ActionFooter>{footer}</ActionFooter>
        </View>
      ) : null}
    </SurfaceContext>
  );
}
