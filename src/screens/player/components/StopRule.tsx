import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';

export function StopRule(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = usePlayerLayout();
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <IconTile icon="hand-back-right" size={isNarrow ? 36 : 48} />
      <Text
        variant={isNarrow ? 'label' : 'bodyCompactStrong'}
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        {t('player.stopRule')}
      </Text>
    </View>
  );
}
