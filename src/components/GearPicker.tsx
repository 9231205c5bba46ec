import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getYoungestAge } from '@/domain/exercises/ageBands';
import { AGE_BANDS, GEAR_IDS, type Gear } from '@/domain/exercises/exercise';
import { getGearMinAgeBand } from '@/domain/exercises/getGearMinAgeBand';
import { listEquipment } from '@/domain/profile/listEquipment';
import { useCatalog } from '@/hooks/useCatalog';
import { Grid } from '@/ui/Grid';
import { HeroCard } from '@/ui/HeroCard';
import { Icon } from '@/ui/Icon';
import { OptionTile } from '@/ui/OptionTile';
import { Text } from '@/ui/Text';
import { GEAR_ICONS } from './icons';

const OPTIONAL_GEAR = listEquipment(GEAR_IDS);

type GearPickerProps = {
  value: Gear[];
  onChange: (gear: Gear[]) => void;
};

export function GearPicker({ value, onChange }: GearPickerProps): ReactElement {
  const { t } = useTranslation();
  const { exercises } = useCatalog();

  function toggleGear(toggledGear: Gear): void {
    onChange(
      GEAR_IDS.filter((gear) =>
        gear === toggledGear ? !value.includes(gear) : value.includes(gear),
      ),
    );
  }

  function describeMinAge(gear: Gear): string | undefined {
    const ageBand = getGearMinAgeBand(exercises, gear);
    return ageBand && ageBand !== AGE_BANDS[0]
      ? t('gearPicker.minAge', { age: getYoungestAge(ageBand) })
      : undefined;
  }

  return (
    <>
      <HeroCard
        accessible
        role="checkbox"
        aria-checked
        aria-disabled
        aria-label={t('gearPicker.bodyweightLabel')}
        className="min-h-21 flex-row items-center gap-3.5"
      >
        <Icon name={GEAR_ICONS.bodyweight} size={44} color="accent" />
        <View className="flex-1">
          <Text variant="heading">{t('gear.bodyweight')}</Text>
          <Text variant="small" color="secondary">
            {t('gearPicker.bodyweightDetail')}
          </Text>
        </View>
        <Icon name="lock" size={22} color="secondary" />
      </HeroCard>
      <Grid columnCount={2} gap={10}>
        {OPTIONAL_GEAR.map((gear) => (
          <OptionTile
            key={gear}
            role="checkbox"
            layout="large"
            label={t(`gear.${gear}`)}
            detail={describeMinAge(gear)}
            icon={GEAR_ICONS[gear]}
            isSelected={value.includes(gear)}
            onPress={() => toggleGear(gear)}
          />
        ))}
      </Grid>
      <Text variant="small" color="secondary" className="px-1 text-center">
        {t('gearPicker.adultNote')}
      </Text>
    </>
  );
}
