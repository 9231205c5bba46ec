import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPORT_ICONS } from '@/components/icons';
import { SPORTS, type Exercise } from '@/domain/exercises/exercise';
import { matchesSport } from '@/domain/exercises/matchesSport';
import { Field } from '@/ui/Field';
import { Tag } from '@/ui/Tag';

type SportTagsProps = { exercise: Exercise };

export function SportTags({ exercise }: SportTagsProps): ReactElement {
  const { t } = useTranslation();
  const matchesAllSports = SPORTS.every((sport) => matchesSport(exercise, sport));

  return (
    <Field label={t('library.detail.sports')}>
      <View className="flex-row flex-wrap gap-1.5">
        {matchesAllSports ? (
          <Tag icon={SPORT_ICONS.general} label={t('library.detail.allSports')} />
        ) : (
          exercise.sports.map((sport) => (
            <Tag key={sport} icon={SPORT_ICONS[sport]} label={t(`sports.${sport}`)} />
          ))
        )}
      </View>
    </Field>
  );
}
