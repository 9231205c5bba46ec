import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '@/components/ProfileForm';
import { parseProfileDraft, type ProfileDraft } from '@/domain/profile/profileDraft';
import { useUpdateProfile } from '@/hooks/operationHooks';
import { useProfile } from '@/hooks/useProfile';
import { EditorScreen } from './components/EditorScreen';

const EDITABLE_FIELDS = ['nickname', 'ageBand', 'sport', 'goal'] as const;

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [draft, setDraft] = useState<ProfileDraft>(profile);
  // The draft starts complete, and the form cannot clear a required field.
  const details = parseProfileDraft(draft) ?? profile;

  return (
    <EditorScreen
      title={t('settings.profile.title')}
      hasChanges={EDITABLE_FIELDS.some((field) => details[field] !== profile[field])}
      onSave={() => updateProfile(details)}
      gap={20}
    >
      <ProfileForm draft={draft} onChange={setDraft} />
    </EditorScreen>
  );
}
