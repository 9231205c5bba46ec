import type { ReactElement } from 'react';
import { selectNameVariant, type TextBox } from '@/screens/player/selectNameVariant';
import { Text } from '@/ui/Text';

type FittedTitleProps = TextBox & { title: string };

/** The title is already as large as its box allows, so it ignores the system's font scale. */
export function FittedTitle({ title, width, height }: FittedTitleProps): ReactElement {
  return (
    <Text
      role="heading"
      variant={selectNameVariant(title, { width, height })}
      allowFontScaling={false}
    >
      {title}
    </Text>
  );
}
