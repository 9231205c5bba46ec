import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColor } from './theme/useColor';

export function Divider(): ReactElement {
  return <View className="h-px self-stretch" style={{ backgroundColor: useColor('divider') }} />;
}
