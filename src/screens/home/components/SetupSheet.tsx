import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalPicker } from '@/components/GoalPicker';
import { NoEquipmentSwitch } from '@/components/NoEquipmentSwitch';
import { SportPicker } from '@/components/SportPicker';
import { listEquipment } from '@/domain/profile/listEquipment';
import type { TodaySetup } from '@/domain/workouts/todaySetup';
import { useSetTodaySetup } from '@/hooks/operationHooks';
import { useProfile } from '@/hooks/useProfile';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';

type SetupSheetProps = {
  isOpen: boolean;
  draft: TodaySetup;
  onChange: (draft: TodaySetup) => void;
  onClose: () => void;
};

export function SetupSheet({ isOpen, draft, onChange, onClose }: SetupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { gear } = useProfile();
  const setTodaySetup = useSetTodaySetup();

  function applySetup(): void {
    setTodaySetup(draft);
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('home.setup.title')}
      subtitle={t('home.setup.subtitle')}
      closeLabel={t('actions.close')}
      onClose={onClose}
      footer={<Button label={t('home.setup.apply')} onPress={applySetup} />}
    >
      <SportPicker value={draft.sport} onChange={(sport) => onChange({ ...draft, sport })} />
      <GoalPicker value={draft.goal} onChange={(goal) => onChange({ ...draft, goal })} />
      {listEquipment(gear).length > 0 && (
        <NoEquipmentSwitch
          className="rounded-option bg-surface-muted px-3.5"
          isOn={draft.isEquipmentDisabled}
          onChange={(isEquipmentDisabled) => onChange({ ...draft, isEquipmentDisabled })}
        />
      )}
    </BottomSheet>
  );
}
