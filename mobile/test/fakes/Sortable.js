import { Fragment } from 'react';

/** react-native-sortables without dragging, which needs more of Reanimated than its mock has. */
export const Sortable = {
  Grid: ({ data, renderItem }) =>
    data.map((item, index) => <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>),
  Handle: ({ children }) => children,
};
