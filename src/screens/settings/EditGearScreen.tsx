import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GearPicker } from '@/components/GearPicker';
import { GEAR_IDS } from '@/domain/exercises/exercise';
import { useUpdateProfile } from '@/hooks/operationHooks';
import { useProfile } from '@/hooks/useProfile';
import { EditorScreen } from './components/EditorScreen';

export function EditGearScreen(): ReactElement {
  const { t } = useTranslation();
  const savedGear = useProfile().gear;
  const updateProfile = useUpdateProfile();
  const [gear, setGear] = useState(savedGear);

  return (
    <EditorScreen
      title={t('settings.gear')}
      hasChanges={GEAR_IDS.some((id) => gear.includes(id) !== savedGear.includes(id))}
      onSave={() => updateProfile({ gear })}
    >
      <GearPicker value={gear} onChange={setGear} />
    </EditorScreen>
  );
}
