import type { ComponentProps, ReactElement } from 'react';
import { Text } from '@/ui/Text';

/** The card is an image of a fixed size, so its text ignores the system's font scale. */
export function CardText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text {...props} allowFontScaling={false} />;
}
