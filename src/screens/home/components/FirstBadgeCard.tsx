import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeMedal } from '@/components/BadgeMedal';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalog } from '@/hooks/useCatalog';
import { CardList } from '@/ui/CardList';
import { ListRow } from '@/ui/ListRow';

const FIRST_BADGE_ID = 'lift-off';

/** Renders nothing for an athlete who earned badges and then deleted every session. */
export function FirstBadgeCard(): ReactElement | null {
  const { t } = useTranslation();
  const badge = useCatalog().findBadge(FIRST_BADGE_ID);
  const hasBadges = useAppStore((state) => state.log.badges.length > 0);
  if (!badge || hasBadges) {
    return null;
  }
  return (
    <CardList>
      <ListRow
        leading={<BadgeMedal badge={badge} size={46} />}
        title={t('home.firstBadge.title')}
        subtitle={t('home.firstBadge.subtitle', { title: badge.title })}
      />
    </CardList>
  );
}
