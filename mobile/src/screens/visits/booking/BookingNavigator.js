import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SymptomsScreen } from './SymptomsScreen';
import { TimeScreen } from './TimeScreen';
import { useBooking } from './useBooking';

const Stack = createNativeStackNavigator();

/** The navigator owns the booking's state, so that going back a step loses no input. */
function BookingSteps({ params }) {
  const booking = useBooking(params);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="VisitTime">
        {(props) => <TimeScreen {...props} booking={booking} />}
      </Stack.Screen>
      <Stack.Screen name="VisitSymptoms">
        {(props) => <SymptomsScreen {...props} booking={booking} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}

/**
 * The optional params are a record person's `personId`, or an earlier visit's `patientId` and
 * `symptoms`. Other params start a new booking.
 */
export function BookingNavigator({ route: { params } }) {
  return <BookingSteps key={JSON.stringify(params)} params={params} />;
}
