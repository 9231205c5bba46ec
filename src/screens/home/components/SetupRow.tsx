import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPORT_ICONS } from '@/components/icons';
import { listEquipment } from '@/domain/profile/listEquipment';
import type { TodaySetup } from '@/domain/workouts/todaySetup';
import { useProfile } from '@/hooks/useProfile';
import { useTodaySetup } from '@/hooks/useTodaySetup';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { SetupSheet } from './SetupSheet';

export function SetupRow(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const setup = useTodaySetup();
  const [draft, setDraft] = useState<TodaySetup>(setup);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const equipment = setup.isEquipmentDisabled ? [] : listEquipment(profile.gear);
  const gearText =
    equipment.map((gear) => t(`gear.${gear}`)).join(', ') || t('home.setup.noEquipment');
  const isTemporary =
    setup.sport !== profile.sport || setup.goal !== profile.goal || setup.isEquipmentDisabled;
  const title = `${t(`sports.${setup.sport}`)} · ${t(`goals.${setup.goal}`)}`;
  const subtitle = isTemporary ? t('home.setup.temporary', { gear: gearText }) : gearText;

  function openSheet(): void {
    setDraft(setup);
    setIsSheetOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        label={t('home.setup.changeLabel', { summary: `${title}, ${subtitle}` })}
        className="min-h-13 flex-row items-center gap-2.5 rounded-option bg-surface-inverse-raised py-1.5 pr-3.5 pl-3"
        onPress={openSheet}
      >
        <Icon name={SPORT_ICONS[setup.sport]} size={28} color="accent" />
        <View className="flex-1">
          <Text variant="bodyCompactStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </View>
        <Text variant="smallStrong" color="accent" maxFontSizeMultiplier={1.2}>
          {t('home.setup.change')}
        </Text>
      </Pressable>
      <SetupSheet
        isOpen={isSheetOpen}
        draft={draft}
        onChange={setDraft}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
