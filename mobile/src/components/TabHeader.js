import { Headline } from './Headline';
import { Row } from './layout';

/** The first row of a tab's content: its title and an optional `IconButton`. */
export function TabHeader({ title, action }) {
  return (
    <Row justifyContent="space-between" gap="$md" minHeight="$target">
      <Headline title={title} />
      {action}
    </Row>
  );
}
