import { useEntry } from '../../hooks/record/useRecord';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { ListRow } from '../ListRow';
import { PersonAvatar } from '../record/PersonAvatar';

/** A `ListRow` that starts with the avatar of the person whom it concerns. */
export function AgendaRow({ personId, ...props }) {
  const person = useEntry('person', personId);
  const size = useIsCompactLayout() ? 28 : 40;
  return <ListRow leading={person && <PersonAvatar person={person} size={size} />} {...props} />;
}
