import { Children, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

type CardListProps = { children: ReactNode };

/** A card with a divider between its direct children. */
export function CardList({ children }: CardListProps): ReactElement {
  return (
    <Card isPadded={false} className="px-3.5 py-0.5">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
