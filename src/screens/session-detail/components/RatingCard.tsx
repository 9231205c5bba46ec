import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SessionRating } from '@/domain/sessions/session';
import { EffortFace } from '@/ui/art/EffortFace';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function RatingCard({ effort, note }: SessionRating): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible className="flex-row items-center gap-3.5">
      <EffortFace level={effort} size={56} />
      <View className="flex-1 gap-0.5">
        <Text variant="section">
          {t('history.detail.effort', { label: t(`efforts.${effort}`), effort })}
        </Text>
        <Text variant="small" color="secondary">
          {note ? `“${note}”` : t('history.detail.noNote')}
        </Text>
      </View>
    </Card>
  );
}
