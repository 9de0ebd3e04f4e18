import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SymptomsScreen } from './SymptomsScreen';
import { TimeScreen } from './TimeScreen';
import { useBooking } from './useBooking';

const Stack = createNativeStackNavigator();

/** The navigator owns the booking's state, so that going back a step loses no input. */
export function BookingNavigator() {
  const booking = useBooking();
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
