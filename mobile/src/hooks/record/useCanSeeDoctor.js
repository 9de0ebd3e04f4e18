import { useEntry } from './useRecord';
import { canSeeDoctor } from '../../domain/record/patients';
import { useCurrentTime } from '../useCurrentTime';
import { useSession } from '../useSession';

/** Whether the route `BookVisit` can book for `personId`. */
export function useCanSeeDoctor(personId) {
  const { account, isSignedIn } = useSession();
  const person = useEntry('person', personId);
  const now = useCurrentTime();
  return isSignedIn && canSeeDoctor(account, person, now);
}
