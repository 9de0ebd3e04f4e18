import { z } from 'zod';

export const OUTCOMES = {
  prescription: 'The visit ends with a prescription and a video',
  noPrescription: 'The visit ends with advice and a video',
  referral: 'The doctor refers the patient to a practice',
  expiredPrescription: 'The visit ends with a prescription that has expired',
  slotTaken: 'Another patient takes the next slot that is booked',
  outage: 'Every request fails until another outcome is chosen',
};

export const DEFAULT_SCENARIO = {
  outcome: 'prescription',
  // From entering the queue until the doctor joins.
  waitSeconds: 6,
  // From then until the doctor ends the call, unless the patient hangs up first.
  callSeconds: 120,
  // How long before its slot a scheduled visit enters the queue.
  leadSeconds: 0,
  // From a redemption until the medicine is handed over.
  redemptionSeconds: 120,
};

const secondsSchema = z.number().nonnegative();

export const scenarioChangesSchema = z
  .strictObject({
    outcome: z.enum(Object.keys(OUTCOMES)),
    waitSeconds: secondsSchema,
    callSeconds: secondsSchema,
    leadSeconds: secondsSchema,
    redemptionSeconds: secondsSchema,
  })
  .partial();
