import { usePeople } from '../../hooks/record/useRecord';
import { Avatar } from '../Avatar';

const PERSON_TONES = ['brand', 'info', 'accent', 'warning'];

export function PersonAvatar({ person, size }) {
  const index = usePeople().findIndex(({ id }) => id === person.id);
  return (
    <Avatar name={person.value.name} tone={PERSON_TONES[index % PERSON_TONES.length]} size={size} />
  );
}
