import { useEntry } from '../../hooks/record/useRecord';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { ListRow } from '../ListRow';
import { PersonAvatar } from '../record/PersonAvatar';

/** A `ListRow` that starts with the avatar of the person whom it concerns, if it fits. */
export function AgendaRow({ personId, ...props }) {
  const person = useEntry('person', personId);
  const size = useIsCompactLayout() ? 28 : 40;
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      leading={person && !hasLargeText && <PersonAvatar person={person} size={size} />}
      {...props}
    />
  );
}
