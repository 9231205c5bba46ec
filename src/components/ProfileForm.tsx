import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AGE_BANDS } from '@/domain/exercises/exercise';
import { NICKNAME_MAX_LENGTH } from '@/domain/profile/profile';
import type { ProfileDraft } from '@/domain/profile/profileDraft';
import { Field } from '@/ui/Field';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TextField } from '@/ui/TextField';
import { GoalPicker } from './GoalPicker';
import { SportPicker } from './SportPicker';

type ProfileFormProps = {
  draft: ProfileDraft;
  onChange: (draft: ProfileDraft) => void;
  /** Marks each required field that is empty. */
  showsErrors?: boolean;
};

export function ProfileForm({
  draft,
  onChange,
  showsErrors = false,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();

  function getError(value: string | undefined, message: string): string | undefined {
    return showsErrors && value === undefined ? message : undefined;
  }

  return (
    <>
      <Field label={t('fields.nickname')}>
        <TextField
          label={t('fields.nickname')}
          placeholder={t('fields.nicknamePlaceholder')}
          value={draft.nickname ?? ''}
          maxGraphemeCount={NICKNAME_MAX_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(nickname) => onChange({ ...draft, nickname })}
        />
      </Field>
      <Field label={t('fields.age')} error={getError(draft.ageBand, t('fields.missingAge'))}>
        <SegmentedControl
          label={t('fields.age')}
          options={AGE_BANDS.map((value) => ({ value, label: t(`ageBands.${value}`) }))}
          value={draft.ageBand}
          onChange={(ageBand) => onChange({ ...draft, ageBand })}
        />
      </Field>
      <SportPicker
        value={draft.sport}
        error={getError(draft.sport, t('fields.missingSport'))}
        onChange={(sport) => onChange({ ...draft, sport })}
      />
      <GoalPicker
        value={draft.goal}
        error={getError(draft.goal, t('fields.missingGoal'))}
        onChange={(goal) => onChange({ ...draft, goal })}
      />
    </>
  );
}
