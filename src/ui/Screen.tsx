import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionFooter } from './ActionFooter';
import { SurfaceContext } from './theme/SurfaceContext';
import { SURFACES, type Surface } from './theme/surfaces';
import { useColor } from './theme/useColor';
import { useBottomInset } from './useBottomInset';

const CONTENT_MARGIN = 16;
const FOOTER_CORNER_RADIUS = 28;

export type ScreenProps = {
  /** A change of surface cross-fades. */
  surface?: Surface;
  /** Drawn behind everything, under the status bar too. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** The children of the pinned `ActionFooter`. */
  footer?: ReactNode;
  hasFooterSurface?: boolean;
  /** Pass false for a list or a fixed layout: the children then get no padding or gap. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  gap?: number;
  /** The height of what covers the bottom of the scrolling body. */
  bottomInset?: number;
  children: ReactNode;
};

export function Screen({
  surface = 'background',
  backdrop,
  header,
  footer,
  hasFooterSurface = false,
  isScrollable = true,
  scrollRef,
  gap = 10,
  bottomInset,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeBottomInset = useBottomInset();
  const footerOverlap = hasFooterSurface ? FOOTER_CORNER_RADIUS : 0;
  const coveredHeight = bottomInset ?? (footer ? footerOverlap : safeBottomInset);

  return (
    <SurfaceContext value={surface}>
      <Animated.View
        style={{
          flex: 1,
          backgroundColor: useColor(SURFACES[surface].fill),
          transitionProperty: 'backgroundColor',
          transitionDuration: 200,
        }}
      >
        {surface === 'inverse' && <StatusBar style="light" />}
        {surface === 'accent' && <StatusBar style="dark" />}
        {backdrop}
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the bottom inset, so the footer need not clear both.
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1, paddingTop: insets.top }}
        >
          {header}
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              className="flex-1"
              contentContainerStyle={{
                flexGrow: 1,
                gap,
                paddingTop: 6,
                paddingHorizontal: CONTENT_MARGIN,
                paddingBottom: coveredHeight + CONTENT_MARGIN,
              }}
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? <ActionFooter hasSurface={hasFooterSurface}>{footer}</ActionFooter> : null}
        </KeyboardAvoidingView>
      </Animated.View>
    </SurfaceContext>
  );
}
