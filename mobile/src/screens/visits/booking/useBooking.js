import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { useEffect, useState } from 'react';

import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { getCoverage } from '../../../domain/record/coverage';
import { isMinor, listChildPatients } from '../../../domain/record/patients';
import { findCompetingVisit, getInitialInput } from '../../../domain/visits/booking';
import { symptomsSchema } from '../../../domain/visits/schemas';
import { isVisitOver } from '../../../domain/visits/visits';
import { useEntry } from '../../../hooks/record/useRecord';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useBookVisit, useCurrentVisits } from '../../../hooks/visits/useVisits';

const isSlotError = (error) => error?.code === 'slot_unavailable';

/** After a lost response, the refetched `visits` show that the partner has confirmed the booking. */
function findBookedVisit({ data, isError }, visits, id) {
  const visit = isError ? visits.find((item) => item.id === id && !item.pendingRequest) : data;
  return visit && !isVisitOver(visit) ? visit : null;
}

/** The children and the input that the booking opens with. Neither changes while it is open. */
function useInitialState({ personId, ...params }) {
  const { visitDraft } = useServices();
  const { account } = useSession();
  const coverage = getCoverage(account, useEntry('person', personId));
  const [initialState] = useState(() => {
    const children = listChildPatients(account, new Date());
    const request = coverage ? { patientId: coverage.coInsuredId } : params;
    return { children, ...getInitialInput(request, visitDraft.store.getState().draft, children) };
  });
  return initialState;
}

/** The state that the steps of one booking share. Nothing is sent before `sendRequest`. */
export function useBooking(params = {}) {
  const navigation = useNavigation();
  const { adapters, visitDraft } = useServices();
  const initialState = useInitialState(params);
  // Every attempt has the same id, so a retry after a lost response books no second visit.
  const [id] = useState(() => adapters.crypto.createUuid());
  const [patientId, setPatientId] = useState(initialState.patientId);
  const [mode, setMode] = useState('now');
  const [selectedSlot, setSelectedSlot] = useState(null);
  const [consentRequest, setConsentRequest] = useState(null);
  const mutation = useBookVisit();
  const visits = useCurrentVisits().data?.items ?? [];
  const slotAt = mode === 'scheduled' ? selectedSlot : null;

  const form = useSchemaForm({
    schema: symptomsSchema,
    defaultValues: { symptoms: initialState.symptoms },
    onSubmit({ symptoms }) {
      mutation.reset();
      setConsentRequest({ id, mode, slotAt, patientId, symptoms });
    },
  });
  const symptoms = useSelector(form.store, (state) => state.values.symptoms);
  const isEdited = useSelector(form.store, (state) => state.isDirty);
  const hasSymptoms = symptoms.trim() !== '';
  const disableGuard = useUnsavedChangesGuard(hasSymptoms, { onDiscard: visitDraft.deleteDraft });

  useEffect(() => {
    if (hasSymptoms) visitDraft.saveDraft({ visitId: id, patientId, symptoms });
    else if (isEdited) visitDraft.deleteDraft();
  }, [hasSymptoms, id, isEdited, patientId, symptoms, visitDraft]);

  const findChild = (childId) => initialState.children.find((child) => child.id === childId);

  function selectPatient(nextPatientId) {
    const child = findChild(nextPatientId);
    if (child && selectedSlot && !isMinor(child, selectedSlot)) setSelectedSlot(null);
    setPatientId(nextPatientId);
  }

  function sendRequest({ onSlotUnavailable }) {
    mutation.mutate(consentRequest, {
      // A retry returns the first attempt's visit, which may have ended since.
      onSuccess(visit) {
        if (isVisitOver(visit)) openVisit(visit.id);
      },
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
    children: initialState.children,
    /** Null for the policyholder. */
    patient: findChild(patientId) ?? null,
    selectPatient,
    mode,
    setMode,
    selectedSlot,
    setSelectedSlot,
    form,
    /** The symptoms that the booking opened with, until they are edited. */
    restoredSymptoms: isEdited ? '' : symptoms,
    competingVisit: findCompetingVisit(visits, { patientId, mode, slotAt }),
    consentRequest,
    declineConsent: () => setConsentRequest(null),
    mutation,
    bookedVisit: findBookedVisit(mutation, visits, id),
    slotError: isSlotError(mutation.error) && !selectedSlot ? mutation.error : null,
    sendRequest,
    openVisit,
  };
}
