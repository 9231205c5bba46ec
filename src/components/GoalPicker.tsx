import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GOALS, type Goal } from '@/domain/exercises/exercise';
import { Field } from '@/ui/Field';
import { Grid } from '@/ui/Grid';
import { OptionTile } from '@/ui/OptionTile';
import { GOAL_ICONS } from './icons';

type GoalPickerProps = {
  value: Goal | undefined;
  onChange: (goal: Goal) => void;
  error?: string;
};

export function GoalPicker({ value, onChange, error }: GoalPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('fields.goal')} error={error}>
      <Grid role="radiogroup" aria-label={t('fields.goal')} columnCount={2}>
        {GOALS.map((goal) => (
          <OptionTile
            key={goal}
            layout="inline"
            label={t(`goals.${goal}`)}
            icon={GOAL_ICONS[goal]}
            isSelected={goal === value}
            onPress={() => onChange(goal)}
          />
        ))}
      </Grid>
    </Field>
  );
}
