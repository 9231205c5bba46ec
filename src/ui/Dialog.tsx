import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { SurfaceContext } from './theme/SurfaceContext';

const DIALOG_MARGIN = 24;

type DialogProps = {
  isOpen: boolean;
  /** Called by Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  art?: ReactNode;
  title: string;
  body: string;
  /** The buttons, which are stacked. */
  children: ReactNode;
};

/** iOS presents one modal at a time: for consecutive steps, change the props of one `Dialog`. */
export function Dialog({ isOpen, onClose, art, title, body, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <SurfaceContext value="surface">
        <ScrollView
          alwaysBounceVertical={false}
          className="flex-1 bg-scrim"
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: 'center',
            paddingHorizontal: DIALOG_MARGIN,
            paddingTop: insets.top + DIALOG_MARGIN,
            paddingBottom: insets.bottom + DIALOG_MARGIN,
          }}
        >
          <View
            onAccessibilityEscape={onClose}
            className="w-full max-w-100 gap-3 self-center rounded-sheet bg-surface px-5 pt-7 pb-5"
          >
            <View className="mb-2.5 items-center gap-3">
              {art}
              <Text role="heading" variant="screenTitle" className="text-center">
                {title}
              </Text>
              <Text color="secondary" className="text-center">
                {body}
              </Text>
            </View>
            {children}
          </View>
        </ScrollView>
      </SurfaceContext>
    </Modal>
  );
}
