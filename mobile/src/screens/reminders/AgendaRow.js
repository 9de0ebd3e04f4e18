import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { joinLabels } from '../../utils/joinLabels';

/** A `ListRow` that starts with a time of day. A compact layout has no room for its own column. */
export function AgendaRow({ time, title, ...props }) {
  const isCompact = useIsCompactLayout();
  if (isCompact) return <ListRow title={joinLabels(time, title)} {...props} />;
  const leading = (
    <Text variant="figure" minWidth={54}>
      {time}
    </Text>
  );
  return <ListRow leading={leading} title={title} {...props} />;
}
