import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChallengeRow } from '@/components/ChallengeRow';
import { useCurrentChallenge } from '@/hooks/useCurrentChallenge';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

type ChallengesCardProps = { onSeeAll: () => void };

export function ChallengesCard({ onSeeAll }: ChallengesCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded={false} className="pr-3.5 pb-0.5 pl-3.5">
      <Pressable
        role="button"
        label={t('home.challenges.seeAllLabel')}
        feedback="fade"
        className="-mb-2 min-h-12 flex-row flex-wrap content-center items-center justify-between pl-0.5"
        onPress={onSeeAll}
      >
        <Text variant="section">{t('home.challenges.title')}</Text>
        <View className="-mr-1 flex-row items-center">
          <Text variant="label" color="secondary">
            {t('home.challenges.seeAll')}
          </Text>
          <Icon name="chevron-right" color="secondary" />
        </View>
      </Pressable>
      <ChallengeRow
        overline={t('home.challenges.daily')}
        challenge={useCurrentChallenge('daily')}
      />
      <Divider />
      <ChallengeRow
        overline={t('home.challenges.weekly')}
        challenge={useCurrentChallenge('weekly')}
      />
    </Card>
  );
}
