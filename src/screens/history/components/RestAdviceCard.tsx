import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRestAdvice } from '@/domain/streaks/restAdvice';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredLog } from '@/hooks/useDeferredLog';
import { CardList } from '@/ui/CardList';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

/** The advice that Home gives the athlete today, worded for a parent. */
export function RestAdviceCard(): ReactElement | null {
  const { t } = useTranslation();
  const { sessions } = useDeferredLog();
  const today = useAppStore((state) => state.today);
  const restReason = useMemo(() => getRestAdvice(sessions, today), [sessions, today]);

  if (!restReason) {
    return null;
  }
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="sleep" fill="accentMuted" color="accentText" />}
        title={t('restAdvice.title')}
        subtitle={t(`history.restAdvice.${restReason}`)}
      />
    </CardList>
  );
}
