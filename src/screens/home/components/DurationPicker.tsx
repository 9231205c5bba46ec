import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { DURATIONS_MIN, type DurationMin } from '@/domain/workouts/workout';
import { HeroCard } from '@/ui/HeroCard';
import { Text } from '@/ui/Text';
import { DurationButton } from './DurationButton';
import { SetupRow } from './SetupRow';

/** Under this window width, the large title would overlap the third button. */
const MIN_LARGE_TITLE_WIDTH = 360;

type DurationPickerProps = {
  /** A flat row, for when the resume card is the main action. */
  isCompact: boolean;
  isFirstWorkout: boolean;
  onSelect: (durationMin: DurationMin) => void;
};

export function DurationPicker({
  isCompact,
  isFirstWorkout,
  onSelect,
}: DurationPickerProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  return (
    <HeroCard isPadded={false} className="gap-3.25 px-3.5 pt-3.5 pb-3">
      {isCompact ? (
        <Text role="heading" variant="section" className="pl-1">
          {t('home.durations.compactTitle')}
        </Text>
      ) : (
        <View className="absolute top-3 left-4.5">
          <Text
            role="heading"
            variant={width < MIN_LARGE_TITLE_WIDTH ? 'section' : 'sheetTitle'}
            allowFontScaling={false}
          >
            {t(isFirstWorkout ? 'home.durations.firstTitle' : 'home.durations.title')}
          </Text>
        </View>
      )}
      <View className="flex-row items-end gap-1.75">
        {DURATIONS_MIN.map((minutes) => (
          <DurationButton
            key={minutes}
            minutes={minutes}
            isCompact={isCompact}
            onPress={() => onSelect(minutes)}
          />
        ))}
      </View>
      <SetupRow />
    </HeroCard>
  );
}
