import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Session } from '@/domain/sessions/session';
import { EffortFace } from '@/ui/art/EffortFace';
import { IconTile } from '@/ui/IconTile';
import { ListRow, type RowAction } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { SPORT_ICONS } from './icons';

type SessionRowProps = {
  session: Session;
  title: string;
  subtitle: string;
  onPress: () => void;
  action?: RowAction;
};

export function SessionRow({
  session,
  title,
  subtitle,
  onPress,
  action,
}: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const effortLabel = t(`efforts.${session.effort}`);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, subtitle, effortLabel].join(', ')}
      leading={<IconTile icon={SPORT_ICONS[session.sport]} />}
      trailing={
        <View className="flex-row items-center gap-1.5">
          <Text variant="label" color="secondary" maxFontSizeMultiplier={1.2}>
            {effortLabel}
          </Text>
          <EffortFace level={session.effort} size={36} />
        </View>
      }
      onPress={onPress}
      action={action}
    />
  );
}
