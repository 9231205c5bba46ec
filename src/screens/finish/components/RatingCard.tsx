import { clsx } from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { NOTE_MAX_LENGTH, type Effort } from '@/domain/sessions/session';
import { Card } from '@/ui/Card';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { EffortPicker } from './EffortPicker';

const SHAKE_OFFSETS = [6, -6, 6, -6, 0];

type RatingCardProps = {
  effort: Effort | undefined;
  note: string;
  /** The number of attempts to leave without an effort. Each one shakes the card. */
  rejectionCount: number;
  onEffortChange: (effort: Effort) => void;
  onNoteChange: (note: string) => void;
  onLayout: ViewProps['onLayout'];
};

export function RatingCard({
  effort,
  note,
  rejectionCount,
  onEffortChange,
  onNoteChange,
  onLayout,
}: RatingCardProps): ReactElement {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const hasError = rejectionCount > 0 && effort === undefined;

  useEffect(() => {
    if (rejectionCount > 0) {
      offset.set(
        withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, { duration: 60 }))),
      );
    }
  }, [offset, rejectionCount]);

  return (
    <Animated.View style={shakeStyle} onLayout={onLayout}>
      <Card
        isPadded={false}
        className={clsx(
          'gap-2.5 border-2 px-2.5 pt-3.5 pb-3',
          hasError ? 'border-danger' : 'border-surface',
        )}
      >
        <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-1 px-1.5">
          <Text role="heading" variant="section">
            {t('finish.effort.title')}
          </Text>
          {hasError && (
            <Tag
              label={t('finish.effort.missing')}
              icon="alert-circle"
              fill="danger"
              color="onDanger"
            />
          )}
          {!hasError && effort === undefined && (
            <Text variant="label" color="secondary">
              {t('finish.effort.hint')}
            </Text>
          )}
        </View>
        <EffortPicker value={effort} onChange={onEffortChange} />
        <TextField
          label={t('finish.effort.note')}
          placeholder={t('finish.effort.note')}
          value={note}
          maxGraphemeCount={NOTE_MAX_LENGTH}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={onNoteChange}
        />
      </Card>
    </Animated.View>
  );
}
