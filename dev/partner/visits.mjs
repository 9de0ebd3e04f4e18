import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { PartnerError } from './PartnerError.mjs';
import { buildVisitResult, DOCTOR_NAME, getTexts, LANGUAGES } from './results.mjs';
import { DEFAULT_SCENARIO } from './scenario.mjs';
import { listFreeSlots } from './slots.mjs';
import { getBerlinDate, getSecondsSince } from './time.mjs';

// Up to about this age, the doctor prescribes a suspension.
const CHILD_DOSAGE_DAY_COUNT = 12 * 365;

const visitRequestSchema = z
  .object({
    mode: z.enum(['now', 'scheduled']),
    slotAt: z.iso.datetime({ offset: true }).nullish(),
    symptoms: z.string().min(1),
    language: z.enum(LANGUAGES),
    patient: z.object({ givenName: z.string(), surname: z.string(), birthDate: z.iso.date() }),
  })
  .refine(
    ({ mode, slotAt }) => (mode === 'scheduled') === Boolean(slotAt),
    'slotAt must be set if and only if mode=scheduled',
  );

function bookSlot(state, slotAt) {
  if (state.scenario.outcome === 'slotTaken') {
    state.scenario.outcome = DEFAULT_SCENARIO.outcome;
    state.takenSlots.push(slotAt);
  }
  if (!listFreeSlots(state).includes(slotAt)) {
    throw new PartnerError('slot_unavailable', `slotAt=${slotAt} is not a free slot`);
  }
  state.takenSlots.push(slotAt);
}

export function createVisit(state, idempotencyKey, body) {
  const request = visitRequestSchema.parse(body);
  const slotAt = request.slotAt ? new Date(request.slotAt).toISOString() : null;
  if (slotAt) bookSlot(state, slotAt);
  const visit = {
    id: randomUUID(),
    idempotencyKey,
    roomToken: randomUUID(),
    language: request.language,
    symptoms: request.symptoms,
    isChild: request.patient.birthDate > getBerlinDate(-CHILD_DOSAGE_DAY_COUNT),
    status: slotAt ? 'scheduled' : 'waiting',
    slotAt,
    queuedAt: slotAt ? null : new Date().toISOString(),
    startedAt: null,
    endedAt: null,
    summary: null,
    prescriptions: [],
  };
  state.visits.push(visit);
  advanceVisit(state, visit);
  return visit;
}

export function endCall(state, visit) {
  if (visit.status !== 'inCall') return;
  Object.assign(visit, buildVisitResult(state.scenario.outcome, visit));
}

// Statuses advance when a visit is read, so no timer has to survive a restart.
function advanceVisit(state, visit) {
  const { leadSeconds, waitSeconds, callSeconds } = state.scenario;
  const now = new Date().toISOString();
  if (visit.status === 'scheduled' && getSecondsSince(visit.slotAt) >= -leadSeconds) {
    Object.assign(visit, { status: 'waiting', queuedAt: now });
  }
  if (visit.status === 'waiting' && getSecondsSince(visit.queuedAt) >= waitSeconds) {
    Object.assign(visit, { status: 'inCall', startedAt: now });
  }
  if (visit.status === 'inCall' && getSecondsSince(visit.startedAt) >= callSeconds) {
    endCall(state, visit);
  }
}

export function getVisit(state, field, value) {
  const visit = state.visits.find((candidate) => candidate[field] === value);
  if (!visit) throw new PartnerError('not_found', `No visit has ${field}=${value}`);
  advanceVisit(state, visit);
  return visit;
}

export function cancelVisit(state, visit) {
  if (visit.status === 'cancelled') return;
  if (visit.startedAt) {
    throw new PartnerError('visit_not_cancellable', `The visit has status=${visit.status}`);
  }
  Object.assign(visit, { status: 'cancelled', endedAt: new Date().toISOString() });
  state.takenSlots = state.takenSlots.filter((slot) => slot !== visit.slotAt);
}

export function forgetVisit(state, visit) {
  if (visit.endedAt)
    throw new PartnerError('invalid_request', `The visit has status=${visit.status}`);
  state.visits = state.visits.filter((candidate) => candidate !== visit);
  state.takenSlots = state.takenSlots.filter((slot) => slot !== visit.slotAt);
}

export function serializeCall(visit) {
  const { status, startedAt } = visit;
  return { status, startedAt, doctor: { name: DOCTOR_NAME, specialty: getTexts(visit).specialty } };
}

export function serializeVisit(visit, publicUrl) {
  const { id, status, slotAt, endedAt, summary, prescriptions } = visit;
  const texts = getTexts(visit);
  const roomUrl = `${publicUrl}/rooms/${visit.roomToken}`;
  const url = visit.hasInvalidMedia ? 'exercise.mp4' : `${roomUrl}/exercise.mp4`;
  const video = { title: texts.videoTitle, mediaType: 'video/mp4', url };
  return {
    ...serializeCall(visit),
    id,
    slotAt,
    symptoms: visit.symptoms,
    queuePosition: status === 'waiting' ? 1 : null,
    estimatedWaitMinutes: status === 'waiting' ? 4 : null,
    roomUrl: status === 'inCall' ? roomUrl : null,
    endedAt,
    summary,
    media: status === 'completed' ? [video] : [],
    prescriptions,
  };
}
