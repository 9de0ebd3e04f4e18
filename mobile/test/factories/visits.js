const VISIT_ID = '0b9f6c1e-52f7-4f0c-9d55-3f1c0a8e7d21';

export const ROOM_URL = 'https://rooms.partner.test/r/4c7e19d2';

export const CHILD_PATIENT = {
  id: 'P-03',
  givenName: 'Mila',
  surname: 'Mustermann',
  birthDate: '2017-05-03',
};

export function buildVisit(overrides) {
  return {
    id: VISIT_ID,
    mode: 'now',
    status: 'waiting',
    slotAt: null,
    symptoms: 'Sore throat since Sunday',
    createdAt: '2027-01-12T08:00:00Z',
    consentedAt: '2027-01-12T08:00:00Z',
    doctor: { name: 'Dr. Aylin Demir', specialty: 'General medicine' },
    queuePosition: 1,
    estimatedWaitMinutes: 4,
    startedAt: null,
    endedAt: null,
    roomUrl: null,
    summary: null,
    media: [],
    omittedParts: [],
    patient: null,
    pendingRequest: null,
    isPartnerUnavailable: false,
    cancellationReason: null,
    isOutcomeUnread: false,
    prescriptions: [],
    ...overrides,
  };
}

export function buildScheduledVisit(overrides) {
  return buildVisit({
    mode: 'scheduled',
    status: 'requested',
    slotAt: '2027-01-13T15:30:00Z',
    ...overrides,
  });
}

export function buildVisitInCall(overrides) {
  return buildVisit({
    status: 'inCall',
    startedAt: '2027-01-12T08:04:00Z',
    roomUrl: ROOM_URL,
    ...overrides,
  });
}

export function buildCompletedVisit(overrides) {
  return buildVisit({
    status: 'completed',
    startedAt: '2027-01-12T08:04:00Z',
    endedAt: '2027-01-12T08:15:00Z',
    summary: 'Viral throat infection.',
    ...overrides,
  });
}

export function buildPrescription(overrides) {
  return {
    id: '7d3a2b90-1c44-4e8b-a6f1-90b2c5d7e310',
    visitId: VISIT_ID,
    medication: 'Ibuprofen',
    strength: '600 mg',
    form: 'Film-coated tablets',
    instructions: 'One tablet with food.',
    issuedAt: '2027-01-12T08:15:00Z',
    validUntil: '2027-04-12',
    patient: null,
    redemption: 'open',
    pendingMethod: null,
    redemptionFailure: null,
    pharmacy: null,
    deliveryAddress: null,
    ...overrides,
  };
}

export function buildPharmacy(overrides) {
  return {
    id: 'linden-apotheke',
    name: 'Linden-Apotheke',
    street: 'Königstraße 14',
    postcode: '01097',
    city: 'Dresden',
    ...overrides,
  };
}
