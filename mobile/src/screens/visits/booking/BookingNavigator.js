import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';

import { SymptomsScreen } from './SymptomsScreen';
import { TimeScreen } from './TimeScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { symptomsSchema } from '../../../domain/visits/schemas';
import { useServices } from '../../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useBookVisit } from '../../../hooks/visits/useVisits';

const isSlotError = (error) => error?.code === 'slot_unavailable';

/** The state that the steps of one booking share. Nothing is sent before `sendRequest`. */
function useBooking() {
  const navigation = useNavigation();
  const { crypto } = useServices().adapters;
  // Every attempt has the same id, so a retry after a lost response books no second visit.
  const [id] = useState(() => crypto.createUuid());
  const [mode, setMode] = useState('now');
  const [selectedSlot, setSelectedSlot] = useState(null);
  const [consentRequest, setConsentRequest] = useState(null);
  const mutation = useBookVisit();

  const form = useSchemaForm({
    schema: symptomsSchema,
    defaultValues: { symptoms: '' },
    onSubmit({ symptoms }) {
      mutation.reset();
      setConsentRequest({ id, mode, slotAt: mode === 'scheduled' ? selectedSlot : null, symptoms });
    },
  });
  const hasSymptoms = useSelector(form.store, (state) => state.values.symptoms.trim() !== '');
  const disableGuard = useUnsavedChangesGuard(hasSymptoms);

  function sendRequest({ onSlotUnavailable }) {
    mutation.mutate(consentRequest, {
      onError(error) {
        if (!isSlotError(error)) return;
        setSelectedSlot(null);
        setConsentRequest(null);
        onSlotUnavailable();
      },
    });
  }

  function openVisit(visitId) {
    setConsentRequest(null);
    disableGuard();
    navigation.replace('Visit', { id: visitId });
  }

  return {
    mode,
    setMode,
    selectedSlot,
    setSelectedSlot,
    form,
    consentRequest,
    declineConsent: () => setConsentRequest(null),
    mutation,
    slotError: isSlotError(mutation.error) && !selectedSlot ? mutation.error : null,
    sendRequest,
    openVisit,
  };
}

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
