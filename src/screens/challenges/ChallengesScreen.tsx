import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/ScreenHeader';
import { toLocalDate } from '@/domain/calendar/localDate';
import { listPastChallenges } from '@/domain/challenges/listPastChallenges';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalog } from '@/hooks/useCatalog';
import { useProfile } from '@/hooks/useProfile';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { useDeferredItems } from '@/ui/useDeferredItems';
import { CurrentChallengeCard } from './components/CurrentChallengeCard';
import { PastChallengeRow } from './components/PastChallengeRow';

/** Two weeks of daily and weekly challenges. */
const ROWS_PER_PAGE = 16;
const VISIBLE_ROW_COUNT = 6;

export function ChallengesScreen(): ReactElement {
  const { t } = useTranslation();
  const { rewardRules } = useCatalog();
  const startDate = toLocalDate(new Date(useProfile().createdAt));
  const log = useAppStore((state) => state.log);
  const today = useAppStore((state) => state.today);
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const pastChallenges = useMemo(
    () => listPastChallenges({ log, rules: rewardRules, startDate, today }),
    [log, rewardRules, startDate, today],
  );
  const listedChallenges = useDeferredItems(pastChallenges.slice(0, rowCount), VISIBLE_ROW_COUNT);

  return (
    <Screen gap={12} header={<ScreenHeader title={t('challenges.title')} />}>
      <CurrentChallengeCard period="daily" />
      <CurrentChallengeCard period="weekly" />
      <Text variant="caption" color="secondary" className="px-1 text-center">
        {t('challenges.qualification')}
      </Text>
      <SectionHeader title={t('challenges.past.title')} detail={t('challenges.past.detail')} />
      <CardList>
        {listedChallenges.map((challenge) => (
          <PastChallengeRow key={challenge.id} challenge={challenge} />
        ))}
        {pastChallenges.length === 0 && (
          <ListRow
            leading={<IconTile icon="calendar-sync" />}
            title={t('challenges.past.emptyTitle')}
            subtitle={t('challenges.past.emptyBody')}
          />
        )}
      </CardList>
      {rowCount < pastChallenges.length && (
        <Button
          variant="tonal"
          label={t('challenges.past.showEarlier')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Screen>
  );
}
