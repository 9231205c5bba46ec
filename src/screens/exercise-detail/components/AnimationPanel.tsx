import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseMedia } from '@/components/ExerciseMedia';
import type { ExerciseForm } from '@/domain/exercises/exerciseForms';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { useColor } from '@/ui/theme/useColor';

const SLOW_MOTION_RATE = 0.5;

type AnimationPanelProps = { form: ExerciseForm; onBack: () => void };

/** The clip starts below the controls, which would otherwise cover a raised head or hand. */
export function AnimationPanel({ form, onBack }: AnimationPanelProps): ReactElement {
  const { t } = useTranslation();
  const [isSlowMotion, setIsSlowMotion] = useState(false);

  return (
    <View className="aspect-[13/14] w-full overflow-hidden rounded-hero bg-media-background pt-11">
      <ExerciseMedia
        form={form}
        playbackRate={isSlowMotion ? SLOW_MOTION_RATE : 1}
        className="flex-1"
      />
      <IconButton
        icon="arrow-left"
        label={t('actions.back')}
        fill="surface"
        onPress={onBack}
        className="absolute top-2.5 left-2.5"
      />
      <Pressable
        role="switch"
        label={t('library.detail.slowMotion')}
        aria-checked={isSlowMotion}
        onPress={() => setIsSlowMotion(!isSlowMotion)}
        className="absolute top-2.5 right-2.5 min-h-12 flex-row items-center gap-1.5 rounded-full px-3.5"
        // The panel is light in both themes, so the theme's `selected` would vanish in the dark one.
        style={{ backgroundColor: useColor(isSlowMotion ? 'accent' : 'surface') }}
      >
        <Icon name="tortoise" color={isSlowMotion ? 'onAccent' : 'primary'} />
        <Text
          variant="smallStrong"
          color={isSlowMotion ? 'onAccent' : 'primary'}
          maxFontSizeMultiplier={1.3}
        >
          {t('library.detail.slowMotion')}
        </Text>
      </Pressable>
    </View>
  );
}
