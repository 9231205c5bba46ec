import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/ui/Text';

type CueListProps = { cues: readonly string[] };

export function CueList({ cues }: CueListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 px-1 py-1.5">
      {cues.map((cue, index) => (
        <View
          key={cue}
          accessible
          aria-label={t('library.detail.cueLabel', { number: index + 1, cue })}
          className="flex-row items-center gap-3"
        >
          <View className="size-8 items-center justify-center rounded-full bg-accent pl-0.5">
            <Text variant="numeral" color="onAccent" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text variant="lead" className="flex-1">
            {cue}
          </Text>
        </View>
      ))}
    </View>
  );
}
