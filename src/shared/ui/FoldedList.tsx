import { Children, type ReactNode } from 'react';

import { Disclosure } from './Disclosure';
import { DividedList } from './DividedList';

type Props = {
  visibleCount: number;
  getMoreLabel(hiddenCount: number): string;
  children: ReactNode;
};

/** Shows the first `visibleCount` items and folds the others. A single extra item is not folded. */
export const FoldedList = ({ visibleCount, getMoreLabel, children }: Props) => {
  const items = Children.toArray(children);
  const hiddenItems = items.length > visibleCount + 1 ? items.splice(visibleCount) : [];
  return (
    <>
      <DividedList>{items}</DividedList>
      {hiddenItems.length > 0 && (
        <Disclosure label={getMoreLabel(hiddenItems.length)}>
          <DividedList>{hiddenItems}</DividedList>
        </Disclosure>
      )}
    </>
  );
};
