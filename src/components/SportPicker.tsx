import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPORTS, type Sport } from '@/domain/exercises/exercise';
import { Field } from '@/ui/Field';
import { Grid } from '@/ui/Grid';
import { OptionTile } from '@/ui/OptionTile';
import { SPORT_ICONS } from './icons';

type SportPickerProps = {
  value: Sport | undefined;
  onChange: (sport: Sport) => void;
  error?: string;
};

export function SportPicker({ value, onChange, error }: SportPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('fields.sport')} error={error}>
      <Grid role="radiogroup" aria-label={t('fields.sport')} columnCount={4}>
        {SPORTS.map((sport) => (
          <OptionTile
            key={sport}
            label={t(`sports.${sport}`)}
            icon={SPORT_ICONS[sport]}
            isSelected={sport === value}
            onPress={() => onChange(sport)}
          />
        ))}
      </Grid>
    </Field>
  );
}
