import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/Icon';
import { SwitchRow } from '@/ui/SwitchRow';
import { GEAR_ICONS } from './icons';

type NoEquipmentSwitchProps = {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  className?: string;
};

export function NoEquipmentSwitch(props: NoEquipmentSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SwitchRow
      {...props}
      title={t('noEquipment.title')}
      subtitle={t('noEquipment.subtitle')}
      leading={<Icon name={GEAR_ICONS.bodyweight} size={28} />}
    />
  );
}
