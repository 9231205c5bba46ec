import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetSoundEnabled } from '@/hooks/operationHooks';
import { useAppStore } from '@/hooks/useAppStore';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { formatDate } from '@/i18n/formatDate';
import type { TabScreenProps } from '@/navigation/routes';
import { Logo } from '@/ui/art/Logo';
import { CardList } from '@/ui/CardList';
import { Field } from '@/ui/Field';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { SwitchRow } from '@/ui/SwitchRow';
import { TabScreen } from '@/ui/TabScreen';
import { Text } from '@/ui/Text';
import { EraseDataRow } from './components/EraseDataRow';
import { ProfileCard } from './components/ProfileCard';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const profile = useProfile();
  const isSoundEnabled = useAppStore((state) => state.preferences.isSoundEnabled);
  const setSoundEnabled = useSetSoundEnabled();

  return (
    <TabScreen gap={12}>
      <ScreenTitle title={t('settings.title')} />
      <ProfileCard profile={profile} onEdit={() => navigation.navigate('EditProfile')} />
      <Field label={t('settings.training')}>
        <CardList>
          <ListRow
            leading={<IconTile icon="kettlebell" />}
            title={t('settings.gear')}
            subtitle={profile.gear.map((gear) => t(`gear.${gear}`)).join(', ')}
            onPress={() => navigation.navigate('EditGear')}
          />
          <SwitchRow
            leading={<IconTile icon={isSoundEnabled ? 'volume-high' : 'volume-off'} />}
            title={t('settings.sound.title')}
            subtitle={t('settings.sound.subtitle')}
            isOn={isSoundEnabled}
            onChange={setSoundEnabled}
          />
        </CardList>
      </Field>
      <Field label={t('settings.forParents')}>
        <CardList>
          <ListRow
            leading={<IconTile icon="stethoscope" />}
            title={t('settings.safety.title')}
            subtitle={t('settings.safety.accepted', {
              date: formatDate(profile.safetyAcceptedAt, 'medium'),
            })}
            onPress={() => navigation.navigate('SafetyNotice')}
          />
          <ListRow
            leading={<IconTile icon="shield-check" fill="accentMuted" color="accentText" />}
            title={t('settings.privacy.title')}
            subtitle={t('settings.privacy.body')}
          />
        </CardList>
      </Field>
      <EraseDataRow />
      <View className="flex-row flex-wrap items-center justify-center gap-x-2 pt-1.5">
        <Logo wordmark={t('appName')} size="small" color="secondary" />
        <Text variant="caption" color="secondary">
          {t('settings.version', { version: appVersion })}
        </Text>
      </View>
    </TabScreen>
  );
}
