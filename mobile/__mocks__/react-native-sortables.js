// The library needs more of Reanimated than its mock has. An end-to-end test drags in the real grid.
import { Fragment } from 'react';

const Grid = ({ data, renderItem }) =>
  data.map((item, index) => <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>);

const Handle = ({ children }) => children;

export default { Grid, Handle };
