import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeMedal } from '@/components/BadgeMedal';
import { ChallengeRow } from '@/components/ChallengeRow';
import { StreakCard } from '@/components/StreakCard';
import { CHALLENGE_REWARD_POINTS } from '@/domain/points/rewardPoints';
import type { SessionOutcome } from '@/domain/sessions/calculateSessionOutcome';
import { getStreakSummary } from '@/domain/streaks/getStreakSummary';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalog } from '@/hooks/useCatalog';
import { useUnlockedBadges } from '@/hooks/useUnlockedBadges';
import { Card } from '@/ui/Card';
import { CardList } from '@/ui/CardList';
import { Text } from '@/ui/Text';

type EarnedRewardsProps = { outcome: SessionOutcome };

/** The new badges, the streak with this session counted, and the completed challenges. */
export function EarnedRewards({ outcome }: EarnedRewardsProps): ReactElement {
  const { t } = useTranslation();
  const { findChallengeTemplate } = useCatalog();
  const sessions = useAppStore((state) => state.log.sessions);
  const today = useAppStore((state) => state.today);
  const badges = useUnlockedBadges(outcome);
  const streakSummary = getStreakSummary([...sessions, outcome.session], today);

  return (
    <>
      {badges.length > 0 && (
        <View className="flex-row flex-wrap gap-2.5">
          {badges.map((badge) => (
            <Card
              key={badge.id}
              accessible
              isPadded={false}
              className="max-w-full grow flex-row items-center gap-2 px-2.5 py-3"
            >
              <BadgeMedal badge={badge} size={64} />
              <View className="shrink">
                <Text variant="label" color="accentText">
                  {t('finish.newBadge')}
                </Text>
                <Text variant="numeral">{badge.title}</Text>
              </View>
            </Card>
          ))}
        </View>
      )}
      <StreakCard summary={{ ...streakSummary, todayBonusPercent: outcome.session.bonusPercent }} />
      {outcome.completedChallenges.length > 0 && (
        <CardList>
          {outcome.completedChallenges.map(({ period, templateId, progress, target }) => (
            <ChallengeRow
              key={period}
              overline={t(`finish.challengeDone.${period}`)}
              challenge={{
                rule: findChallengeTemplate(templateId)?.rule ?? '',
                progress,
                target,
                rewardPoints: CHALLENGE_REWARD_POINTS[period],
              }}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
