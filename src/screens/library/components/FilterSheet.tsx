import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BLOCK_COLORS } from '@/components/blockColors';
import { BLOCK_ICONS, GEAR_ICONS } from '@/components/icons';
import { SportPicker } from '@/components/SportPicker';
import { BLOCK_TYPES, GEAR_IDS } from '@/domain/exercises/exercise';
import type { ExerciseFilter } from '@/domain/exercises/filterExercises';
import { getGearLabel } from '@/screens/library/getGearLabel';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Field } from '@/ui/Field';
import { Grid } from '@/ui/Grid';
import { OptionTile } from '@/ui/OptionTile';

type FilterSheetProps = {
  isOpen: boolean;
  filter: ExerciseFilter;
  matchCount: number;
  onChange: (filter: ExerciseFilter) => void;
  onClose: () => void;
};

/** A choice applies at once, and a second tap on it removes it. */
export function FilterSheet({
  isOpen,
  filter,
  matchCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = filter.query.trim();

  function toggleValue<Key extends keyof ExerciseFilter>(
    field: Key,
    value: ExerciseFilter[Key],
  ): void {
    onChange({ ...filter, [field]: filter[field] === value ? undefined : value });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('library.filters.title')}
      subtitle={query === '' ? undefined : t('library.filters.query', { query })}
      closeLabel={t('actions.close')}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('library.filters.clear')}
            className="grow"
            onPress={() => onChange({ query: filter.query })}
          />
          <Button
            label={t('library.filters.show', { count: matchCount })}
            isDisabled={matchCount === 0}
            className="grow-3"
            onPress={onClose}
          />
        </ButtonRow>
      }
    >
      <SportPicker value={filter.sport} onChange={(sport) => toggleValue('sport', sport)} />
      <Field label={t('library.filters.blockType')}>
        <Grid role="radiogroup" aria-label={t('library.filters.blockType')} columnCount={4}>
          {BLOCK_TYPES.map((blockType) => (
            <OptionTile
              key={blockType}
              label={t(`blocks.${blockType}`)}
              icon={BLOCK_ICONS[blockType]}
              iconFill={BLOCK_COLORS[blockType].fill}
              isSelected={blockType === filter.blockType}
              onPress={() => toggleValue('blockType', blockType)}
            />
          ))}
        </Grid>
      </Field>
      <Field label={t('library.filters.gear')}>
        <Grid role="radiogroup" aria-label={t('library.filters.gear')} columnCount={4}>
          {GEAR_IDS.map((gear) => (
            <OptionTile
              key={gear}
              label={getGearLabel(gear, t)}
              icon={GEAR_ICONS[gear]}
              isSelected={gear === filter.gear}
              onPress={() => toggleValue('gear', gear)}
            />
          ))}
        </Grid>
      </Field>
    </BottomSheet>
  );
}
