import { useNavigation } from '@react-navigation/native';

import { canBookVisits } from '../../domain/record/patients';
import { useSession } from '../../hooks/useSession';

/** Returns the props of a button that opens `BookVisit`, or null if the contract allows none. */
export function useBookingAction(label, params) {
  const navigation = useNavigation();
  const { account } = useSession();
  return canBookVisits(account, new Date())
    ? { label, onPress: () => navigation.popTo('BookVisit', params) }
    : null;
}
