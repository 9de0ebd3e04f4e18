import { View, styled } from '@tamagui/core';
import { Children, Fragment } from 'react';

import { Divider } from './layout';

export const Card = styled(View, {
  backgroundColor: '$surface',
  borderColor: '$border',
  borderWidth: 1,
  borderRadius: '$card',
  paddingHorizontal: '$card',
  paddingVertical: '$card',
});

/** A card of a few rows, with hairlines between them. */
export function CardList({ children, ...props }) {
  return (
    <Card paddingVertical={0} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const OPEN_TOP = { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 };
const OPEN_BOTTOM = { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

/** One row of a virtualized list. Adjacent rows look like one `CardList`. */
export function CardListItem({ isFirst, isLast, children }) {
  return (
    <Card paddingVertical={0} {...(!isFirst && OPEN_TOP)} {...(!isLast && OPEN_BOTTOM)}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}
