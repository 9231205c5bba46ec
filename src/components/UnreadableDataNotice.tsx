import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/useAppStore';
import { CardList } from '@/ui/CardList';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

export function UnreadableDataNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useAppStore((state) => state.unreadableRecordCount);
  if (count === 0) {
    return null;
  }
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="database-alert" fill="dangerMuted" color="danger" />}
        title={t('storage.unreadableTitle', { count })}
        subtitle={t('storage.unreadableBody')}
      />
    </CardList>
  );
}
