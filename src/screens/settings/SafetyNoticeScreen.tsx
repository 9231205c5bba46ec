import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyNotice } from '@/components/SafetyNotice';
import { useProfile } from '@/hooks/useProfile';
import { formatDate } from '@/i18n/formatDate';
import type { StackScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen } from '@/ui/Screen';

export function SafetyNoticeScreen({ navigation }: StackScreenProps<'SafetyNotice'>): ReactElement {
  const { t } = useTranslation();
  const { safetyAcceptedAt } = useProfile();

  return (
    <Screen
      gap={12}
      header={
        <NavigationBar
          title={t('settings.safety.title')}
          back={{ label: t('actions.back'), onPress: () => navigation.goBack() }}
        />
      }
    >
      <SafetyNotice />
      <Banner
        icon="check-decagram"
        message={t('settings.safety.accepted', { date: formatDate(safetyAcceptedAt, 'long') })}
      />
    </Screen>
  );
}
