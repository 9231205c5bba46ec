import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { useColor, type Color } from '@/ui/theme/useColor';

type RepTargetProps = { reps: number; diameter: number; isSmall: boolean; color: Color };

/** A filled disc, so that a rep count is not mistaken for seconds from 2 m. */
export function RepTarget({ reps, diameter, isSmall, color }: RepTargetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: diameter, height: diameter, backgroundColor: useColor(color) }}
    >
      <Text variant={isSmall ? 'duration' : 'reward'} color="onAccent" allowFontScaling={false}>
        {reps}
      </Text>
      <Text
        variant={isSmall ? 'overline' : 'section'}
        color="onAccent"
        allowFontScaling={false}
        className="mb-1.5"
      >
        {t('player.reps')}
      </Text>
    </View>
  );
}
