import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLOCK_TYPES, type BlockType } from '@/domain/exercises/exercise';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useThemeColors } from '@/ui/theme/useThemeColors';
import { BLOCK_COLORS } from './blockColors';
import { BLOCK_ICONS } from './icons';

type BlockBarProps = { slots: readonly { blockType: BlockType }[] };

/** Each block's width follows its slot count, and is at least that of its label. */
export function BlockBar({ slots }: BlockBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return (
    <View aria-hidden className="flex-row gap-0.75">
      {BLOCK_TYPES.map((blockType) => (
        <View
          key={blockType}
          className={clsx('gap-1.5', blockType === 'plyo' ? 'min-w-10' : 'min-w-14')}
          style={{ flex: slots.filter((slot) => slot.blockType === blockType).length }}
        >
          <View
            className={clsx(
              'h-8.5 items-center justify-center rounded-[5px]',
              blockType === 'warmup' && 'rounded-l-xl',
              blockType === 'cooldown' && 'rounded-r-xl',
            )}
            style={{ backgroundColor: colors[BLOCK_COLORS[blockType].fill] }}
          >
            <Icon name={BLOCK_ICONS[blockType]} size={20} color="ink" />
          </View>
          <Text
            variant="caption"
            color="secondary"
            allowFontScaling={false}
            className="text-center"
          >
            {t(`blocks.${blockType}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
