import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPORT_ICONS } from '@/components/icons';
import type { Profile } from '@/domain/profile/profile';
import { HeroCard } from '@/ui/HeroCard';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

type ProfileCardProps = { profile: Profile; onEdit: () => void };

export function ProfileCard({ profile, onEdit }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const name = profile.nickname ?? t('settings.profile.defaultName');
  const summary = t('settings.profile.summary', {
    sport: t(`sports.${profile.sport}`),
    goal: t(`goals.${profile.goal}`),
    ageBand: t(`ageBands.${profile.ageBand}`),
  });

  return (
    <Pressable
      role="button"
      label={t('settings.profile.title')}
      accessibilityHint={`${name}, ${summary}`}
      onPress={onEdit}
    >
      <HeroCard isPadded={false} className="flex-row items-center gap-3 px-4 py-4.5">
        <IconTile icon={SPORT_ICONS[profile.sport]} size={64} fill="accent" color="onAccent" />
        <View className="flex-1 gap-0.5">
          <Text variant="sheetTitle" shrinksToFit>
            {name}
          </Text>
          <Text variant="small" color="secondary">
            {summary}
          </Text>
        </View>
        <View className="size-12 items-center justify-center rounded-full bg-surface-inverse-raised">
          <Icon name="pencil" size={20} />
        </View>
      </HeroCard>
    </Pressable>
  );
}
