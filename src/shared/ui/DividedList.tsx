import { Children, Fragment, type ReactNode } from 'react';

import { Divider } from './Divider';

type Props = { children: ReactNode };

/** Separates `children` with dividers, inside a card. */
export const DividedList = ({ children }: Props) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
