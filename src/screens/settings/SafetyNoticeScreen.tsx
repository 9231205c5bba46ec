import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyNotice } from '@/components/SafetyNotice';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useProfile } from '@/hooks/useProfile';
import { formatDate } from '@/i18n/formatDate';
import { Banner } from '@/ui/Banner';
import { Screen } from '@/ui/Screen';

export function SafetyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { safetyAcceptedAt } = useProfile();

  return (
    <Screen gap={12} header={<ScreenHeader title={t('settings.safety.title')} />}>
      <SafetyNotice />
      <Banner
        icon="check-decagram"
        message={t('settings.safety.accepted', { date: formatDate(safetyAcceptedAt, 'long') })}
      />
    </Screen>
  );
}
