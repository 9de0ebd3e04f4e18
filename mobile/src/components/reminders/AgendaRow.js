import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

/** A `ListRow` that starts with a time of day. A compact layout puts the time above the title. */
export function AgendaRow({ time, title, ...props }) {
  const isCompact = useIsCompactLayout();
  if (isCompact) {
    const stackedTitle = (
      <>
        <Text variant="figure">{`${time}\n`}</Text>
        {title}
      </>
    );
    return <ListRow title={stackedTitle} {...props} />;
  }
  const leading = (
    <Text variant="figure" minWidth={54}>
      {time}
    </Text>
  );
  return <ListRow leading={leading} title={title} {...props} />;
}
